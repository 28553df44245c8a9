import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useRunSnapshot } from './run/useRunSnapshot';
import { PracticeScene } from './scene/PracticeScene';
import { getScreenFireFrame } from './scene/sceneLayout';

// Where the fuel is drawn while a panel is up, as a share of the uncovered height.
const FUEL_POSITION_RATIO = 0.76;
const CONSEQUENCE_END_REASONS = ['dangerousAgent', 'fireGrew'];

const selectIsPaused = ({ status }) => status === 'paused';
const selectEndReason = ({ runState }) => runState.endReason;

/** The scene of `run`, moved up so that the fire stays in view above a panel of `coveredHeight` points. */
export function SceneLayer({ run, viewport, coveredHeight, ...sceneProps }) {
  const isFocused = useIsFocused();
  const isPaused = useRunSnapshot(run.controller, selectIsPaused);
  const endReason = useRunSnapshot(run.controller, selectEndReason);
  const offsetY = Math.min(0, (viewport.height - coveredHeight) * FUEL_POSITION_RATIO - getScreenFireFrame(viewport).y);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: withTiming(offsetY) }] }));
  return (
    <Animated.View style={[styles.layer, offsetStyle]}>
      <PracticeScene
        {...sceneProps}
        viewport={viewport}
        fireFrame={run.fireFrame}
        runValues={run.values}
        consequence={CONSEQUENCE_END_REASONS.includes(endReason) ? endReason : null}
        isAnimating={isFocused && !isPaused}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
