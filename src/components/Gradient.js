import { StyleSheet, View } from 'react-native';
import { gradients } from '../../assets/interface';
import { Picture } from './Picture';
import { colors } from './theme';

/**
 * An absolutely positioned fade to transparent. `from` is where it is opaque: 'top', 'bottom', 'left' or 'radial'
 * (the center). It has the background color, unless `color` names another key of `colors`.
 */
export function Gradient({ from, color, style }) {
  return (
    <View style={[styles.container, style]}>
      <Picture
        source={gradients[from]}
        tintColor={colors[color]}
        contentFit="fill"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', pointerEvents: 'none' },
});
