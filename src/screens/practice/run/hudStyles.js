import { colors, radii, sizes, spacing } from '../../../components/theme';

export const hudPill = {
  minHeight: sizes.touchTarget,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  paddingHorizontal: spacing.md,
  borderRadius: radii.card,
  backgroundColor: colors.overlay,
};
