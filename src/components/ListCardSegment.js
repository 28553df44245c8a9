import { StyleSheet, View } from 'react-native';
import { Divider } from './ListCard';
import { colors, radii } from './theme';

/** One row's part of a ListCard, for a virtualized list, where the rows have no common parent. */
export function ListCardSegment({ isFirst, isLast, children }) {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
