import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { colors, radii, spacing } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';

/** A labeled single choice, whose options are laid out in a row unless `isVertical`. */
export function ChoiceGroup({ title, isVertical = false, children }) {
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <Text variant="overline" color="secondaryText">
        {title}
      </Text>
      <View style={[styles.group, !isVertical && styles.row]}>{children}</View>
    </View>
  );
}

/** One option of a ChoiceGroup. The selected one has an outline, so the state does not rest on color alone. */
export function ChoiceTile({ isSelected, style, ...touchableProps }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile, style]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    minHeight: 48,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
