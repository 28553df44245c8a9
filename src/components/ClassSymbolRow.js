import { StyleSheet, View } from 'react-native';
import { ClassSymbol } from './ClassSymbol';
import { spacing } from './theme';

export function ClassSymbolRow({ fireClasses, size, style }) {
  return (
    <View style={[styles.row, style]}>
      {fireClasses.map(({ code }) => (
        <ClassSymbol key={code} classCode={code} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
