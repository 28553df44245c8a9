import { Text as NativeText, StyleSheet } from 'react-native';
import { useLocalization } from '../modules/localization/useLocalization';
import { colors, typography } from './theme';

const MAX_FONT_SCALE = 2;
const variantStyles = StyleSheet.create(typography);
const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

/** `variant` is a key of `typography` and `color` a key of `colors`. */
export function Text({ variant = 'body', color = 'text', isCentered = false, style, ...textProps }) {
  const { language } = useLocalization();
  return (
    <NativeText
      accessibilityLanguage={language}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyles[variant], colorStyles[color], isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
