import { StyleSheet, View } from 'react-native';
import { fireStills } from '../../../assets/stills';
import { ClassSymbol } from '../../components/ClassSymbol';
import { Picture } from '../../components/Picture';
import { colors, radii, spacing } from '../../components/theme';

/** A typical fire of the class, with the class symbol in a corner. */
export function FireClassPicture({ classCode, aspectRatio }) {
  return (
    <View style={{ aspectRatio }}>
      <Picture source={fireStills[classCode]} contentPosition="bottom" style={StyleSheet.absoluteFill} />
      <View style={styles.symbol}>
        <ClassSymbol classCode={classCode} size={44} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.overlay,
  },
});
