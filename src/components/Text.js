import { Text as NativeText, StyleSheet } from 'react-native';
import { useLanguage } from '../modules/localization/useLanguage';
import { colors, typography } from './theme';

const MAX_FONT_SCALE = 2;
const variantStyles = StyleSheet.create(typography);

/** `variant` is a key of `typography` and `color` a key of `colors`. */
export function Text({ variant = 'body', color = 'text', isCentered = false, style, ...textProps }) {
  const language = useLanguage();
  return (
    <NativeText
      accessibilityLanguage={language}
      lang={language}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
