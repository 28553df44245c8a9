import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

const APPEARANCE_BY_VARIANT = {
  primary: { backgroundColor: colors.accent, labelColor: 'onAccent' },
  secondary: { backgroundColor: colors.border, labelColor: 'text' },
  selected: { backgroundColor: colors.text, labelColor: 'background' },
  danger: { backgroundColor: colors.dangerSurface, labelColor: 'danger' },
  plain: { backgroundColor: 'transparent', labelColor: 'accentText' },
};

export function Button({ label, icon, variant = 'primary', isCompact = false, style, ...touchableProps }) {
  const { backgroundColor, labelColor } = APPEARANCE_BY_VARIANT[variant];
  return (
    <Touchable
      label={label}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={labelColor} size={20} />}
      <Text variant={isCompact ? 'bodyStrong' : 'button'} color={labelColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
