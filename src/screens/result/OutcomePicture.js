import { StyleSheet, View } from 'react-native';
import { backdrops, exitPictures } from '../../../assets/rooms';
import { fireStills } from '../../../assets/stills';
import { Gradient } from '../../components/Gradient';
import { Picture } from '../../components/Picture';
import { colors } from '../../components/theme';

const HAZARD_STRIPE_INDEXES = Array.from({ length: 12 }, (_, stripeIndex) => stripeIndex);

function getPictureSource(outcome, { classCode, exitBlocked }) {
  if (outcome === 'extinguished') {
    return backdrops[classCode].unlit;
  }
  if (exitBlocked) {
    return exitPictures.blocked;
  }
  return outcome === 'withdrewCorrectly' ? exitPictures.clear : fireStills[classCode];
}

function HazardStripes() {
  return (
    <View style={styles.stripes}>
      {HAZARD_STRIPE_INDEXES.map((stripeIndex) => (
        <View key={stripeIndex} style={styles.stripe} />
      ))}
    </View>
  );
}

/** How the scenario ended: the room without its fire, the fire, or the exit. It fades into the color `fadeColor`. */
export function OutcomePicture({ outcome, scenario, fadeColor }) {
  const isEscalated = outcome === 'escalated';
  return (
    <View aria-hidden style={styles.frame}>
      <Picture
        source={getPictureSource(outcome, scenario)}
        contentFit="cover"
        style={[StyleSheet.absoluteFill, isEscalated && styles.enlarged]}
      />
      {isEscalated && <Gradient from="top" color="danger" style={styles.heat} />}
      <Gradient from="bottom" color={fadeColor} style={styles.fade} />
      {outcome === 'criticalError' && <HazardStripes />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 2, overflow: 'hidden' },
  enlarged: { transform: [{ scale: 1.35 }] },
  heat: { top: 0, right: 0, bottom: 0, left: 0, opacity: 0.35 },
  fade: { right: 0, bottom: -1, left: 0, height: '55%' },
  stripes: {
    height: 10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  stripe: { width: '3.2%', height: 48, backgroundColor: colors.danger, transform: [{ rotate: '45deg' }] },
});
