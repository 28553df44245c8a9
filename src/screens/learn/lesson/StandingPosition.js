import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { colors, spacing } from '../../../components/theme';
import { useLocalization } from '../../../modules/localization/useLocalization';

function DiagramLabel(textProps) {
  return <Text variant="captionStrong" isCentered maxFontSizeMultiplier={1.2} {...textProps} />;
}

function Figure({ iconName, color, label }) {
  return (
    <View style={styles.figure}>
      <Icon name={iconName} color={color} size={48} />
      <DiagramLabel color={color}>{label}</DiagramLabel>
    </View>
  );
}

/** A side view of the exit, the learner and the fire. The text under it is its equivalent for screen readers. */
export function StandingPosition({ section }) {
  const { t, localize } = useLocalization();
  return (
    <Card>
      <View aria-hidden style={styles.diagram}>
        <Figure iconName="door-open" color="success" label={t('learn.lesson.position.exit')} />
        <Figure iconName="person" color="text" label={t('learn.lesson.position.learner')} />
        <View style={styles.distance}>
          <DiagramLabel>{t('learn.lesson.position.feet')}</DiagramLabel>
          <View style={styles.dimension}>
            <View style={styles.dimensionLine} />
          </View>
          <DiagramLabel color="secondaryText">{t('learn.lesson.position.meters')}</DiagramLabel>
        </View>
        <Figure iconName="fire-fill" color="accent" label={t('learn.lesson.position.fire')} />
      </View>
      <Text>{localize(section.body)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  diagram: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  figure: { alignItems: 'center' },
  distance: { flex: 1 },
  dimension: {
    height: 12,
    justifyContent: 'center',
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.muted,
  },
  dimensionLine: { height: 2, backgroundColor: colors.muted },
});
