import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ScenePicture } from './ScenePicture';
import { SEPARATE_LAYER } from './separateLayer';

/** The picture runs this many points past the bottom of the viewport, so that its cut edge stays hidden as it turns. */
const OVERHANG = 90;

/** The nozzle, horn or wand. `launchAngle` turns it from the target to the launch direction of an arcing spray. */
export function HeldOutlet({ picture, launchAngle, reach, outletPose }) {
  const height = (reach + OVERHANG) / (1 - picture.tip.y);
  const width = (height * picture.width) / picture.height;
  const tipX = picture.tip.x * width;
  const tipY = picture.tip.y * height;
  const poseStyle = useAnimatedStyle(() => {
    const { tip, outletAngle } = outletPose.get();
    return {
      transform: [
        SEPARATE_LAYER,
        { translateX: tip.x },
        { translateY: tip.y },
        { rotate: `${outletAngle + launchAngle}rad` },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.outlet, { left: -tipX, top: -tipY, width, height, transformOrigin: [tipX, tipY, 0] }, poseStyle]}
    >
      <ScenePicture picture={picture} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outlet: { position: 'absolute' },
});
