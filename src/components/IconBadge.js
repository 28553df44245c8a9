import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { colors } from './theme';

/** An icon on a rounded square. `tone` is 'accent', 'success', 'warning' or 'danger'. */
export function IconBadge({ name, tone = 'accent', size = 44 }) {
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[`${tone}Surface`] };
  return (
    <View style={[styles.badge, shape]}>
      <Icon name={name} color={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
