import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../../components/Gradient';
import { contentColumn, spacing } from '../../../components/theme';
import { getAgent } from '../../../modules/catalog/catalog';
import { useSettings } from '../../../modules/settings/useSettings';
import { useIsShortScreen } from '../useIsShortScreen';
import { AimSurface } from './AimSurface';
import { BriefingCard } from './BriefingCard';
import { ControlRow } from './ControlRow';
import { EndingBanner } from './EndingBanner';
import { getTechnique } from './getTechnique';
import { BaseZoneGuide, GuidedPrompt, StepChips } from './GuidedOverlays';
import { PauseCard } from './PauseCard';
import { Reticle } from './Reticle';
import { StatusRows } from './StatusRows';
import { useRunGestures } from './useRunGestures';
import { useRunSnapshot } from './useRunSnapshot';

const selectStatus = (snapshot) => snapshot.status;

/**
 * The gauges and controls over the scene. `interruption` is null, or the result of useInterruption while
 * spatial tracking is unavailable.
 */
export function SimulationPhase({ mode, scenario, model, run, sceneImages, interruption, onUseScreenScene, onQuit }) {
  const { controller } = run;
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const { hasSeenControls } = useSettings().settings;
  const status = useRunSnapshot(controller, selectStatus);
  const isRunning = status === 'running';
  const isGuided = mode === 'guided';
  const isInterrupted = interruption !== null && status !== 'ended';
  // The first briefing explains the controls, so they are shown under it where they fit.
  const areControlsShown = isRunning || (status === 'ready' && !hasSeenControls && !isShortScreen);
  const agent = getAgent(model.agentId);
  const technique = getTechnique(agent, scenario.classCode);
  const { aimGesture, squeezeGesture } = useRunGestures(run, isRunning);

  useEffect(() => {
    if (isInterrupted) {
      controller.pauseRun();
    }
  }, [controller, isInterrupted]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Gradient from="top" style={styles.topShade} />
      <Gradient from="bottom" style={styles.bottomShade} />
      {isRunning && isGuided && <BaseZoneGuide run={run} />}
      {isRunning && <Reticle run={run} isZoneShown={mode !== 'assessment'} />}
      <AimSurface gesture={aimGesture} aim={run.aim} isEnabled={isRunning} />
      <View style={[styles.hud, { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.md }]}>
        <StatusRows run={run} status={status} onQuit={onQuit}>
          {isRunning && isGuided && <GuidedPrompt controller={controller} technique={technique} />}
        </StatusRows>
        {isRunning && isGuided && <StepChips controller={controller} agent={agent} />}
        <View style={styles.stage}>
          {status === 'ready' && !isInterrupted && (
            <BriefingCard
              model={model}
              agent={agent}
              isGuided={isGuided}
              technique={technique}
              sceneImages={sceneImages}
              onStart={controller.startRun}
            />
          )}
          {(status === 'paused' || isInterrupted) && (
            <PauseCard
              interruption={interruption}
              sceneImages={sceneImages}
              onResume={status === 'paused' ? controller.startRun : undefined}
              onUseScreenScene={onUseScreenScene}
              onQuit={onQuit}
            />
          )}
          {areControlsShown && <ControlRow run={run} squeezeGesture={squeezeGesture} isEnabled={isRunning} />}
          {status === 'ended' && <EndingBanner controller={controller} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  topShade: { top: 0, left: 0, right: 0, height: '32%', opacity: 0.85 },
  bottomShade: { bottom: 0, left: 0, right: 0, height: 200, opacity: 0.8 },
  hud: { ...contentColumn, flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  stage: { flex: 1, gap: spacing.sm, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
