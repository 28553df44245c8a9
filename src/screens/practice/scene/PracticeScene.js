import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useReducedMotion } from 'react-native-reanimated';
import { getCompatibility, getRating } from '../../../modules/catalog/catalog';
import { Consequence, ConsequenceFlash } from './Consequence';
import { Fire } from './Fire';
import { FireAnchor } from './FireAnchor';
import { HeldExtinguisher } from './HeldExtinguisher';
import { OilSplash } from './OilSplash';
import { RoomSmoke } from './RoomSmoke';
import { getScreenFireFrame } from './sceneLayout';
import { getFirelight } from './sceneMotion';
import { SpreadFires } from './SpreadFires';
import { Steam } from './Steam';
import { Backdrop, BurningObject } from './Surroundings';
import { useSceneState } from './useSceneState';

export { ENDING_DURATION_MS } from './sceneState';

/**
 * Draws the fire, its surroundings and the extinguisher. `images` comes from useSceneImages. `fireFrame` and each
 * of `runValues` are shared values, so nothing here renders while a run plays. `consequence` is null,
 * 'dangerousAgent' or 'fireGrew'.
 */
export const PracticeScene = memo(function PracticeScene({
  scenario,
  model,
  environment,
  images,
  viewport,
  fireFrame,
  runValues,
  consequence,
  isAnimating,
}) {
  const { classCode, startIntensity } = scenario;
  const { fire: fireArt, extinguisher: extinguisherArt } = images;
  const isMotionReduced = useReducedMotion();
  const hasSpread = scenario.size === 'developing' || Boolean(consequence);
  const isAgentRated = Boolean(model) && getRating(getCompatibility(model.agentId, classCode)) === 'rated';
  const isAgentReacting = consequence === 'dangerousAgent' && Boolean(extinguisherArt);

  const sceneState = useSceneState({ startIntensity, runValues, consequence, hasSpread, isMotionReduced, isAnimating });
  const firelight = useDerivedValue(() => getFirelight(sceneState.get(), isMotionReduced));
  const layoutFrame = getScreenFireFrame(viewport);
  const placement = { layoutFrame, sceneState };

  return (
    <View aria-hidden style={styles.scene}>
      {fireArt && (
        <>
          <FireAnchor fireFrame={fireFrame} isShaking={isAgentReacting && !isMotionReduced} {...placement}>
            {environment === 'spatial' ? (
              <BurningObject picture={fireArt.burningObject} layoutFrame={layoutFrame} />
            ) : (
              <>
                <Backdrop art={fireArt} viewport={viewport} firelight={firelight} />
                <RoomSmoke sheet={fireArt.roomSmoke} viewport={viewport} sceneState={sceneState} />
              </>
            )}
            {isAgentReacting && !isMotionReduced && (
              <ConsequenceFlash sheet={extinguisherArt.consequenceGlow} {...placement} />
            )}
            {hasSpread && <SpreadFires art={fireArt} classCode={classCode} {...placement} />}
            <Fire
              art={fireArt}
              residueSheet={extinguisherArt?.residue}
              firelight={firelight}
              isAgentRated={isAgentRated}
              {...placement}
            />
            {!hasSpread && <Steam sheet={fireArt.steam} {...placement} />}
            {extinguisherArt?.oilSplash && <OilSplash sheet={extinguisherArt.oilSplash} {...placement} />}
            {isAgentReacting && <Consequence sheet={extinguisherArt.consequence} {...placement} />}
          </FireAnchor>
          {extinguisherArt && (
            <HeldExtinguisher
              art={extinguisherArt}
              viewport={viewport}
              fireFrame={fireFrame}
              runValues={runValues}
              isMotionReduced={isMotionReduced}
              {...placement}
            />
          )}
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
