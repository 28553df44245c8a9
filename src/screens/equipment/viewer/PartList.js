import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { colors, radii, sizes, spacing } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useLocalization } from '../../../modules/localization/useLocalization';

/** Reaches every part without a gesture on the model. */
export function PartList({ parts, onSelect }) {
  const { t, localize } = useLocalization();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <View role="toolbar" aria-label={t('equipment.viewer.parts')} style={styles.row}>
        <Text aria-hidden variant="overline" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {t('equipment.viewer.parts')}
        </Text>
        {parts.map(({ id, name }) => (
          <Touchable key={id} label={localize(name)} style={styles.button} onPress={() => onSelect(id)}>
            <Text variant="captionStrong">{localize(name)}</Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.screen },
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.raisedSurface,
  },
});
