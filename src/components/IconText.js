import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';

/** A paragraph with an icon beside its first line. */
export function IconText({ icon, iconColor = 'accent', ...textProps }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <Text style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
