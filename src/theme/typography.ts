// Each weight is its own font file, so no style sets fontWeight.
export const fontFamilies = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

const { regular, semiBold, bold } = fontFamilies;

export const textVariants = {
  display: { fontFamily: bold, fontSize: 38, lineHeight: 44, letterSpacing: -0.8 },
  question: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  screenTitle: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  sheetTitle: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  option: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: regular, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: semiBold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof textVariants;

/** Limits the system font scale for text in a fixed shape: the ring, a grid cell, a tab. */
export const CONSTRAINED_FONT_SCALE = 1.2;
/** Limits the system font scale for titles, which are already large. */
export const TITLE_FONT_SCALE = 1.4;
/** Limits the system font scale for all other text. */
export const MAX_FONT_SCALE = 2;
