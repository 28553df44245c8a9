import { useEffect, useEffectEvent, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { getAgent, getCompatibility } from '../../../modules/catalog/catalog';
import { createRunController } from '../../../modules/simulation/createRunController';
import { createRunState } from '../../../modules/simulation/simulation';
import { useServices } from '../../../services/ServicesContext';
import { useAim } from './useAim';
import { useAutomaticPause } from './useAutomaticPause';
import { useFireFrame } from './useFireFrame';
import { useRunAnnouncements } from './useRunAnnouncements';
import { useRunHaptics } from './useRunHaptics';
import { useRunValues } from './useRunValues';

/**
 * Connects a run to the clock, the aim, haptics and the screen reader. `controller` is null until `model` is chosen.
 * `onEnd({ runState, debriefTrace })` is called once, when the run ends.
 */
export function usePracticeRun({ mode, scenario, model, viewport, isSpatial, isAimAssisted, isPauseRequested, onEnd }) {
  const { timer } = useServices();
  const cameraPose = useSharedValue(null);
  const fireFrame = useFireFrame({ classCode: scenario.classCode, viewport, isSpatial, cameraPose });
  const aim = useAim(isAimAssisted);

  const controller = useMemo(() => {
    if (model === null) {
      return null;
    }
    const agent = getAgent(model.agentId);
    const compatibility = getCompatibility(agent.id, scenario.classCode);
    return createRunController({
      initialRunState: createRunState({ scenario, model, agent, compatibility, mode }),
      timer,
      // A fire that is out of the camera's view cannot be hit.
      getAimPoint: () => (fireFrame.get().isVisible ? aim.aimPoint.get() : null),
    });
  }, [mode, scenario, model, timer, fireFrame, aim]);

  const values = useRunValues({ controller, scenario, aimPoint: aim.aimPoint });
  useAutomaticPause(controller, isPauseRequested);
  useRunHaptics(controller);
  useRunAnnouncements(controller);

  const handleEvent = useEffectEvent((eventName) => {
    if (eventName === 'ended') {
      onEnd({ runState: controller.getRunState(), debriefTrace: controller.getDebriefTrace() });
    }
  });
  useEffect(() => controller?.subscribe((eventName) => handleEvent(eventName)), [controller]);

  return useMemo(() => {
    const handInput = {
      setAimPoint: aim.setAimPoint,
      setSqueezing: (isSqueezing) => controller.setSqueezing('hand', isSqueezing),
    };
    return { controller, aim, values, cameraPose, fireFrame, handInput };
  }, [controller, aim, values, cameraPose, fireFrame]);
}
