import { StyleSheet, View } from 'react-native';
import { ClassSymbolRow } from '../../../components/ClassSymbolRow';
import { Text } from '../../../components/Text';
import { colors, contentColumn, spacing } from '../../../components/theme';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { getFireClassesByRating } from '../../../modules/catalog/catalog';
import { useLocalization } from '../../../modules/localization/useLocalization';

// The Viewer does not scroll, so larger text here would take its room from the model.
const MAX_FONT_SCALE = 1.3;

function Fact({ caption, style, children }) {
  return (
    <View accessible style={[styles.fact, style]}>
      {children}
      <Text variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {caption}
      </Text>
    </View>
  );
}

function FactValue({ children }) {
  return (
    <Text variant="captionStrong" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {children}
    </Text>
  );
}

export function ModelFacts({ model }) {
  const { t, localize } = useLocalization();
  const { agentId, rating, ratedDischargeSeconds, rangeText } = model;
  const ratingCaption = useIsNarrowScreen() ? rating : t('equipment.facts.rating', { rating });
  return (
    <View style={styles.row}>
      <Fact caption={rating === null ? t('equipment.facts.ratedByMetal') : ratingCaption}>
        <ClassSymbolRow fireClasses={getFireClassesByRating(agentId, 'rated')} size={20} />
      </Fact>
      <Fact caption={t('equipment.facts.discharge')} style={styles.middleFact}>
        <FactValue>{t('equipment.facts.seconds', { seconds: ratedDischargeSeconds })}</FactValue>
      </Fact>
      <Fact caption={t('equipment.facts.range')}>
        <FactValue>{localize(rangeText)}</FactValue>
      </Fact>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...contentColumn, flexDirection: 'row', paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  fact: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xs },
  middleFact: { flexShrink: 0, borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border },
});
