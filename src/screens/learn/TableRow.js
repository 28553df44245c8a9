import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../components/theme';

const MIN_LABEL_WIDTH = 96;
const MIN_CELLS_WIDTH = 5 * sizes.touchTarget;

/** A `label` beside a row of cells, or above them on a narrow screen. */
export function TableRow({ label, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.label}>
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
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  label: { flexGrow: 1, flexBasis: MIN_LABEL_WIDTH },
  labelText: { paddingLeft: spacing.sm, paddingVertical: spacing.xs },
  cells: { flexGrow: 1, flexBasis: MIN_CELLS_WIDTH, flexDirection: 'row' },
});
