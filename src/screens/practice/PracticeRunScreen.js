import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { colors } from '../../components/theme';
import { useLeaveConfirmation } from '../../components/useLeaveConfirmation';
import { getScenario } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';
import { DecisionPhase } from './decisions/DecisionPhase';
import { SimulationPhase } from './run/SimulationPhase';
import { usePracticeRun } from './run/usePracticeRun';
import { SceneLayer } from './SceneLayer';
import { useSceneImages } from './scene/useSceneImages';
import { SpatialStage } from './spatial/SpatialStage';
import { useAttemptCompletion } from './useAttemptCompletion';

/** One attempt: the decisions and the extinguisher choice, spatial set-up where chosen, and then the simulation. */
export function PracticeRunScreen({ navigation, route }) {
  const { mode, scenarioId, isAimAssisted } = route.params;
  const scenario = getScenario(scenarioId);
  const { t } = useLocalization();
  const viewport = useSafeAreaFrame();
  const [environment, setEnvironment] = useState(route.params.environment);
  const [{ model, decisions }, setResponse] = useState({ model: null, decisions: null });
  const [panelHeight, setPanelHeight] = useState(0);

  // The decisions are always made in the rendered room.
  const isSpatial = model !== null && environment === 'spatial';
  const sceneEnvironment = isSpatial ? 'spatial' : 'screen';

  const sceneImages = useSceneImages({ scenario, model, environment: sceneEnvironment });
  const { isEndingPlaying, completeAttempt } = useAttemptCompletion({ ...route.params, scenario, environment });
  const { isConfirmingLeave, cancelLeave, confirmLeave } = useLeaveConfirmation(!isEndingPlaying);
  const run = usePracticeRun({
    mode,
    scenario,
    model,
    viewport,
    isSpatial,
    isAimAssisted,
    isPauseRequested: isConfirmingLeave,
    onEnd: (runResult) => completeAttempt(decisions, { model, ...runResult }),
  });

  const switchToScreenScene = () => setEnvironment('screen');
  const renderScene = ({ hasExtinguisher = true } = {}) => (
    <SceneLayer
      scenario={scenario}
      model={model}
      environment={sceneEnvironment}
      images={hasExtinguisher ? sceneImages.images : { fire: sceneImages.images.fire }}
      viewport={viewport}
      run={run}
      coveredHeight={model === null ? panelHeight : 0}
    />
  );
  const renderSimulation = ({ interruption = null } = {}) => (
    <SimulationPhase
      mode={mode}
      scenario={scenario}
      model={model}
      run={run}
      sceneImages={sceneImages}
      interruption={interruption}
      onUseScreenScene={switchToScreenScene}
      onQuit={navigation.goBack}
    />
  );

  return (
    <View style={styles.screen}>
      {!isSpatial && renderScene()}
      {model === null && (
        <DecisionPhase
          mode={mode}
          scenario={scenario}
          onPanelHeightChange={setPanelHeight}
          onEnd={(finalDecisions) => completeAttempt(finalDecisions, null)}
          onIntervene={setResponse}
        />
      )}
      {model !== null && !isSpatial && renderSimulation()}
      {isSpatial && (
        <SpatialStage
          model={model}
          viewport={viewport}
          cameraPose={run.cameraPose}
          fireFrame={run.fireFrame}
          handInput={run.handInput}
          onFallbackToScreen={switchToScreenScene}
          renderScene={renderScene}
          renderSimulation={renderSimulation}
        />
      )}
      {isConfirmingLeave && (
        <ConfirmDialog
          title={t('practice.quit.title')}
          message={t('practice.quit.message')}
          confirmLabel={t('practice.quit.confirm')}
          cancelLabel={t('practice.quit.cancel')}
          onConfirm={confirmLeave}
          onCancel={cancelLeave}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
});
