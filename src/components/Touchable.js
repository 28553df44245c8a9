import { Pressable, StyleSheet } from 'react-native';
import { useLocalization } from '../modules/localization/useLocalization';

/** The base of every control: a Pressable with a role and with pressed and disabled appearances. */
export function Touchable({ role = 'button', label, isDisabled = false, style, ...pressableProps }) {
  const { language } = useLocalization();
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityLanguage={language}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
