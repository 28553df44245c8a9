import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { colors, radii, spacing } from '../../../components/theme';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { BASE_ZONE } from '../../../modules/simulation/aimZones';
import { hudPill } from './hudStyles';
import { HudText } from './HudText';
import { useRunSnapshot } from './useRunSnapshot';

const APPEARANCE_BY_PROMPT_ID = {
  pull: { icon: 'hand-grabbing', color: 'accent' },
  pullPinFirst: { icon: 'warning-fill', color: 'warning' },
  aimLower: { icon: 'arrow-down', color: 'accent' },
  aimHigher: { icon: 'arrow-up', color: 'accent' },
  aimAtFire: { icon: 'crosshair', color: 'accent' },
  squeeze: { icon: 'hand-fist-fill', color: 'accent' },
  sweep: { icon: 'arrows-horizontal', color: 'accent' },
  keepSweeping: { icon: 'check-circle-fill', color: 'success' },
  chargeLow: { icon: 'warning-fill', color: 'warning' },
  timeToLeave: { icon: 'warning-fill', color: 'danger' },
};

// The base zone is laid out for a fire of this width in points, and scaled to the real one.
const LAYOUT_FIRE_WIDTH = 140;

const selectPromptId = (snapshot) => snapshot.promptId;
const selectCompletedStepCount = (snapshot) => snapshot.completedStepCount;

/** `technique` selects the wording, where a prompt has one for it. */
export function GuidedPrompt({ controller, technique }) {
  const { t } = useLocalization();
  const promptId = useRunSnapshot(controller, selectPromptId);
  const { icon, color } = APPEARANCE_BY_PROMPT_ID[promptId];
  const prompt = t(`practice.prompts.${promptId}`, { context: technique });

  useAnnouncement(prompt);

  return (
    <View style={styles.prompt}>
      <Icon name={icon} color={color} size={20} />
      <HudText variant="bodyStrong" style={styles.promptText}>
        {prompt}
      </HudText>
    </View>
  );
}

export function StepChips({ controller, agent }) {
  const { t } = useLocalization();
  const completedStepCount = useRunSnapshot(controller, selectCompletedStepCount);
  const stepNames = agent.passApplies ? ['pull', 'aim', 'squeeze', 'sweep'] : ['pull', 'position', 'pour', 'cover'];
  return (
    <View aria-hidden style={styles.chips}>
      {stepNames.map((stepName, stepIndex) => {
        const isDone = stepIndex < completedStepCount;
        const isCurrent = stepIndex === completedStepCount;
        const pendingColor = isCurrent ? 'background' : 'secondaryText';
        return (
          <View key={stepName} style={[styles.chip, isCurrent && styles.currentChip]}>
            {isDone && <Icon name="check-bold" color="success" size={12} />}
            <HudText color={isDone ? 'success' : pendingColor} maxFontSizeMultiplier={1}>
              {t(`practice.steps.${stepName}`)}
            </HudText>
          </View>
        );
      })}
    </View>
  );
}

/** Outlines the base zone, with a bar under it that shows the width swept in the coverage window. */
export function BaseZoneGuide({ run }) {
  const { fireFrame } = run;
  const { sweptRange } = run.values;
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, isVisible } = fireFrame.get();
    return {
      opacity: isVisible ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }, { scale: width / LAYOUT_FIRE_WIDTH }],
    };
  });
  const sweptStyle = useAnimatedStyle(() => {
    const { minX, maxX } = sweptRange.get();
    return {
      opacity: maxX > minX ? 1 : 0,
      // Android cannot invert a transform with a zero scale.
      transform: [{ translateX: ((minX + maxX) / 2) * LAYOUT_FIRE_WIDTH }, { scaleX: Math.max(maxX - minX, 0.01) }],
    };
  });
  return (
    <Animated.View testID="baseZone" style={[styles.origin, frameStyle]}>
      <View style={styles.zone} />
      <View style={styles.sweepTrack}>
        <Animated.View style={[styles.sweepFill, sweptStyle]} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  prompt: { ...hudPill, flex: 1, paddingVertical: spacing.xs },
  promptText: { flex: 1, lineHeight: 19 },
  chips: { flexDirection: 'row', gap: spacing.xs, pointerEvents: 'none' },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: 6,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  currentChip: { backgroundColor: colors.text },
  origin: { position: 'absolute', left: 0, top: 0, width: 0, height: 0, pointerEvents: 'none' },
  zone: {
    position: 'absolute',
    left: -BASE_ZONE.halfWidth * LAYOUT_FIRE_WIDTH,
    top: -BASE_ZONE.maxY * LAYOUT_FIRE_WIDTH,
    width: 2 * BASE_ZONE.halfWidth * LAYOUT_FIRE_WIDTH,
    height: (BASE_ZONE.maxY - BASE_ZONE.minY) * LAYOUT_FIRE_WIDTH,
    borderRadius: radii.small,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.success,
  },
  sweepTrack: {
    position: 'absolute',
    left: -LAYOUT_FIRE_WIDTH / 2,
    top: -BASE_ZONE.minY * LAYOUT_FIRE_WIDTH + spacing.md,
    width: LAYOUT_FIRE_WIDTH,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
    overflow: 'hidden',
  },
  sweepFill: { flex: 1, backgroundColor: colors.success },
});
