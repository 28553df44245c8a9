import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { sizes, spacing } from './theme';
import { Touchable } from './Touchable';

/**
 * A row of `leading`, `title`, `subtitle` and `trailing`; `children` go under the subtitle.
 * With `onPress` it is a control, and it ends in a caret unless it has a `role` of its own.
 */
export function ListRow({
  leading,
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  trailing,
  children,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.texts}>
        <Text variant={titleVariant}>{title}</Text>
        {subtitle && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
      {props.onPress && !props.role && <Icon name="caret-right" size={16} color="secondaryText" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
