import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, radii } from '../../../components/theme';

const MARK_SIZE = 84;

/** Fills the view and calls `onTap({ x, y })` in points. The center mark shows where the panel's button places the fire. */
export function PlacementTapArea({ hasCenterMark, onTap }) {
  const tapGesture = Gesture.Tap()
    .withTestId('placementTap')
    .runOnJS(true)
    .onEnd(({ x, y }, isSuccessful) => isSuccessful && onTap({ x, y }));

  return (
    <GestureDetector gesture={tapGesture}>
      <View aria-hidden testID="placementTapArea" collapsable={false} style={styles.area}>
        {hasCenterMark && <View style={styles.mark} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.full,
    borderWidth: 5,
    borderColor: colors.accent,
    boxShadow: `0 0 8px ${colors.scrim}`,
    transform: [{ scaleY: 0.5 }],
  },
});
