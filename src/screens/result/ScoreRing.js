import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../components/theme';
import { useLocalization } from '../../modules/localization/useLocalization';

const RING_SIZE = 96;
const RING_THICKNESS = 8;
const FILL_ANIMATION = { duration: 900, easing: Easing.out(Easing.cubic) };

export const SCORE_RING_OUTER_SIZE = RING_SIZE + 2 * spacing.xs;

export function ScoreRing({ score, maxScore, tone }) {
  const { t } = useLocalization();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(score / maxScore, FILL_ANIMATION));
  }, [progress, score, maxScore]);

  return (
    <View accessible role="img" aria-label={t('result.score.label', { score, maxScore })} style={styles.disc}>
      <ProgressRing progress={progress} size={RING_SIZE} thickness={RING_THICKNESS} color={tone}>
        <Text variant="display" maxFontSizeMultiplier={1.1}>
          {score}
        </Text>
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.1} style={styles.maxScore}>
          {t('result.score.outOf', { maxScore })}
        </Text>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.background },
  maxScore: { marginTop: -spacing.xs },
});
