import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, spacing } from './theme';

const ICON_BY_TONE = { accent: 'info', success: 'check-circle-fill', warning: 'warning', danger: 'warning-fill' };

/** A tinted card with an icon, a `title`, a `message` or both. `tone` is a key of ICON_BY_TONE. */
export function Callout({ tone = 'accent', icon = ICON_BY_TONE[tone], title, message, children, style, ...cardProps }) {
  return (
    <Card style={[styles.card, { backgroundColor: colors[`${tone}Surface`] }, style]} {...cardProps}>
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        {title && <Text variant="bodyStrong">{title}</Text>}
        {message && <Text>{message}</Text>}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  texts: { flex: 1, gap: spacing.xs },
});
