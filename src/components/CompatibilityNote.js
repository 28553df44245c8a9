import { StyleSheet, View } from 'react-native';
import { getAgent, getCompatibility, getRating } from '../modules/catalog/catalog';
import { useLocalization } from '../modules/localization/useLocalization';
import { Card } from './Card';
import { CompatibilityReason } from './CompatibilityReason';
import { RatingMark } from './RatingMark';
import { Text } from './Text';
import { colors, spacing } from './theme';

const APPEARANCE_BY_RATING = {
  rated: { backgroundColor: colors.successSurface, titleColor: 'success' },
  unrated: { backgroundColor: colors.raisedSurface, titleColor: 'text' },
  dangerous: { backgroundColor: colors.dangerSurface, titleColor: 'danger' },
};

/** A card with the rating of an agent on a fire class, the reason and any warning. */
export function CompatibilityNote({ agentId, classCode, style }) {
  const { t, localize } = useLocalization();
  const compatibility = getCompatibility(agentId, classCode);
  const rating = getRating(compatibility);
  const { backgroundColor, titleColor } = APPEARANCE_BY_RATING[rating];
  return (
    <Card style={[styles.card, { backgroundColor }, style]}>
      <RatingMark rating={rating} hasWarning={compatibility.warning !== null} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor}>
          {t(`learn.verdicts.${rating}`, { agentName: localize(getAgent(agentId).name), classCode })}
        </Text>
        <CompatibilityReason compatibility={compatibility} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  texts: { flex: 1, gap: spacing.xs },
});
