import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { colors, radii, spacing } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { MAX_INTENSITY, TICKS_PER_SECOND } from '../../../modules/simulation/simulation';
import { hudPill } from './hudStyles';
import { HudText } from './HudText';
import { SecondFingerTap } from './SecondFingerTap';
import { useRunSnapshot } from './useRunSnapshot';

const selectIntensity = ({ runState }) => Math.ceil(runState.intensity);
const selectElapsedSeconds = ({ runState }) => Math.floor(runState.elapsedTickCount / TICKS_PER_SECOND);

function IntensityFigure({ controller }) {
  const { formatPercent } = useLocalization();
  return <HudText>{formatPercent(useRunSnapshot(controller, selectIntensity) / MAX_INTENSITY)}</HudText>;
}

function IntensityGauge({ run }) {
  const { t } = useLocalization();
  const { intensity } = run.values;
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${intensity.get() - MAX_INTENSITY}%` }] }));
  return (
    <View accessible style={styles.gauge}>
      <View style={styles.gaugeLabels}>
        <Icon name="fire-fill" color="accent" size={16} />
        <HudText style={styles.gaugeName}>{t('practice.hud.fire')}</HudText>
        <IntensityFigure controller={run.controller} />
      </View>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
    </View>
  );
}

function RunTimer({ controller }) {
  const { t } = useLocalization();
  const seconds = useRunSnapshot(controller, selectElapsedSeconds);
  return (
    <View accessible role="timer" aria-label={t('practice.hud.elapsed', { count: seconds })} style={styles.timer}>
      <HudText variant="title" style={styles.timerText}>
        {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
      </HudText>
    </View>
  );
}

/** The intensity gauge, timer and pause button, and under them `children` beside "Get out". */
export function StatusRows({ run, status, onQuit, children }) {
  const { t } = useLocalization();
  const { controller } = run;
  return (
    <>
      <View style={styles.row}>
        <IntensityGauge run={run} />
        <RunTimer controller={controller} />
        {status === 'ready' ? (
          <IconButton icon="x" label={t('common.close')} onPress={onQuit} style={styles.overlayButton} />
        ) : (
          <SecondFingerTap testId="pause-tap" onTap={controller.pauseRun}>
            <IconButton
              icon="pause-fill"
              label={t('practice.hud.pause')}
              isDisabled={status !== 'running'}
              onPress={controller.pauseRun}
              style={styles.overlayButton}
            />
          </SecondFingerTap>
        )}
      </View>
      {status !== 'ended' && (
        <View style={[styles.row, styles.promptRow]}>
          {children}
          <SecondFingerTap testId="get-out-tap" onTap={controller.withdrawFromRun}>
            <Touchable label={t('practice.getOut')} onPress={controller.withdrawFromRun} style={hudPill}>
              <Icon name="person-simple-run" size={20} />
              <HudText variant="bodyStrong">{t('practice.getOut')}</HudText>
            </Touchable>
          </SecondFingerTap>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
  promptRow: { alignItems: 'flex-start', justifyContent: 'flex-end' },
  gauge: { ...hudPill, flex: 1, flexDirection: 'column', alignItems: 'stretch', gap: 6, paddingVertical: 10 },
  gaugeLabels: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  gaugeName: { flex: 1 },
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: radii.full, backgroundColor: colors.accent },
  timer: { ...hudPill, alignSelf: 'stretch' },
  timerText: { fontVariant: ['tabular-nums'] },
  overlayButton: { backgroundColor: colors.overlay },
});
