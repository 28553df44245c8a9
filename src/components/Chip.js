import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { colors, radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

/** One option of a single choice. Its parent has the role "radiogroup". */
export function Chip({ label, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="captionStrong" color={isSelected ? 'background' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.raisedSurface,
  },
  selected: { backgroundColor: colors.text },
});
