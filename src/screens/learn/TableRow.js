import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../components/theme';

const MIN_CELLS_WIDTH = 5 * sizes.touchTarget;

/** A `label` beside a row of cells, or above them where `minLabelWidth` does not fit. */
export function TableRow({ label, minLabelWidth = 96, children }) {
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: 1, flexBasis: minLabelWidth }}>
        {label && (
          <Text variant="captionStrong" maxFontSizeMultiplier={1.2} style={styles.labelText}>
            {label}
          </Text>
        )}
      </View>
      <View style={styles.cells}>{children}</View>
    </View>
  );
}

export const tableCellStyle = { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
  },
  labelText: { paddingLeft: spacing.md, paddingVertical: spacing.xs },
  cells: { flexGrow: 1, flexBasis: MIN_CELLS_WIDTH, flexDirection: 'row' },
});
