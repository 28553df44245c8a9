import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Icon } from '../../../components/Icon';
import { ProgressRing } from '../../../components/ProgressRing';
import { colors, radii, spacing } from '../../../components/theme';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { getChargeSeconds } from '../../../modules/simulation/simulation';
import { clamp } from '../../../utils/numbers';
import { getActivationProps } from './getActivationProps';
import { HudText } from './HudText';
import { PinControl } from './PinControl';
import { useRunSnapshot } from './useRunSnapshot';

const selectIsSqueezing = (snapshot) => snapshot.isSqueezing;
const selectChargeSeconds = (snapshot) => getChargeSeconds(snapshot.runState);

function SqueezeButton({ controller, gesture, size }) {
  const { t } = useLocalization();
  const isSqueezing = useRunSnapshot(controller, selectIsSqueezing);
  const label = t(isSqueezing ? 'practice.controls.release' : 'practice.controls.squeeze');
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[styles.squeezeHalo, { width: size, height: size }]}
        {...getActivationProps(label, controller.toggleSqueezeLatch)}
      >
        <View style={[styles.squeezeFace, isSqueezing && styles.pressedSqueezeFace]}>
          <Icon name="hand-fist-fill" color="onAccent" size={28} />
          <HudText variant="bodyStrong" color="onAccent">
            {label}
          </HudText>
        </View>
      </View>
    </GestureDetector>
  );
}

function ChargeFigure({ controller }) {
  const { t } = useLocalization();
  const seconds = useRunSnapshot(controller, selectChargeSeconds);
  return (
    <HudText variant="title" maxFontSizeMultiplier={1.1}>
      {t('practice.hud.chargeSeconds', { seconds })}
    </HudText>
  );
}

function ChargeGauge({ run, size }) {
  const { t } = useLocalization();
  return (
    <View accessible style={styles.chargeGauge}>
      <ProgressRing progress={run.values.chargeRatio} size={size} thickness={6} color="success">
        <ChargeFigure controller={run.controller} />
        <HudText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.1}>
          {t('practice.hud.charge')}
        </HudText>
      </ProgressRing>
    </View>
  );
}

export function ControlRow({ run, squeezeGesture, isEnabled }) {
  const { width } = useSafeAreaFrame();
  const squeezeSize = clamp(Math.round(width * 0.32), 100, 132);
  return (
    <View aria-hidden={!isEnabled} style={styles.row}>
      <SqueezeButton controller={run.controller} gesture={squeezeGesture} size={squeezeSize} />
      <PinControl controller={run.controller} isEnabled={isEnabled} />
      <ChargeGauge run={run} size={2 * Math.round(squeezeSize * 0.35)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  squeezeHalo: { padding: 6, borderRadius: radii.full, backgroundColor: 'rgba(255, 122, 51, 0.3)' },
  squeezeFace: {
    alignItems: 'center',
    justifyContent: 'center',
    flex: 1,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  pressedSqueezeFace: { backgroundColor: colors.warning, transform: [{ scale: 0.92 }] },
  chargeGauge: {
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
});
