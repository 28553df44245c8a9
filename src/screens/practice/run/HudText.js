import { Text } from '../../../components/Text';

// The HUD cannot scroll, and must leave the fire in view.
const MAX_FONT_SCALE = 1.3;

export function HudText(textProps) {
  return <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} {...textProps} />;
}
