export const colors = {
  background: '#0E1014',
  surface: '#181B21',
  raisedSurface: '#20242C',
  border: '#2E333D',
  muted: '#4A5160',
  text: '#F5F3EF',
  secondaryText: '#A9AFBA',
  accent: '#FF7A33',
  accentText: '#FF8A4A',
  onAccent: '#1A0C04',
  accentSurface: '#33201A',
  success: '#4ED08A',
  successSurface: '#14291F',
  warning: '#FFC24B',
  warningSurface: '#302714',
  danger: '#FF7070',
  dangerSurface: '#351A18',
  overlay: 'rgba(14, 16, 20, 0.86)',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

// One family per weight: on Android, fontWeight on a custom family falls back to the system font.
const fonts = {
  regular: 'Barlow-Regular',
  semiBold: 'Barlow-SemiBold',
  display: 'BarlowSemiCondensed-Bold',
};

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 32, lineHeight: 35 },
  title: { fontFamily: fonts.display, fontSize: 22, lineHeight: 26 },
  button: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  overline: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16, letterSpacing: 1, textTransform: 'uppercase' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24 };

export const radii = { small: 12, card: 18, sheet: 28, full: 999 };

export const sizes = { touchTarget: 44, button: 54, maxContentWidth: 620 };

/** Centers a full-width column and limits its width on a tablet. */
export const contentColumn = { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' };
