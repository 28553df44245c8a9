/**
 * Returns the props of a view that a screen reader or switch control activates as a button, and that ignores touches.
 * iOS reports the activation through onAccessibilityTap, and Android through the "activate" action.
 */
export function getActivationProps(label, onActivate) {
  return {
    accessible: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: [{ name: 'activate', label }],
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
  };
}
