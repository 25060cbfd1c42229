export const FONT_FAMILIES = {
  heading: 'Outfit_600SemiBold',
  headingBold: 'Outfit_700Bold',
  body: 'Figtree_400Regular',
  bodyStrong: 'Figtree_600SemiBold',
  mono: 'JetBrainsMono_600SemiBold',
} as const;

export interface TextVariantStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  /** Caps the system text scale, so that words in large sizes stay whole. Content has no cap. */
  maxFontSizeMultiplier?: number;
}

const { heading, headingBold, body, bodyStrong, mono } = FONT_FAMILIES;

const VARIANTS = {
  display: { fontFamily: headingBold, fontSize: 38, lineHeight: 43, maxFontSizeMultiplier: 1.35 },
  title: { fontFamily: headingBold, fontSize: 30, lineHeight: 36, maxFontSizeMultiplier: 1.6 },
  headline: { fontFamily: heading, fontSize: 25, lineHeight: 31, maxFontSizeMultiplier: 1.9 },
  cardTitle: { fontFamily: heading, fontSize: 20, lineHeight: 25, maxFontSizeMultiplier: 2.4 },
  body: { fontFamily: body, fontSize: 18, lineHeight: 25 },
  bodyStrong: { fontFamily: bodyStrong, fontSize: 18, lineHeight: 24, maxFontSizeMultiplier: 2.8 },
  secondary: { fontFamily: body, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: bodyStrong, fontSize: 17, lineHeight: 22, maxFontSizeMultiplier: 2.8 },
  button: { fontFamily: bodyStrong, fontSize: 19, lineHeight: 24, maxFontSizeMultiplier: 2.6 },
  tabLabel: { fontFamily: bodyStrong, fontSize: 14, lineHeight: 18, maxFontSizeMultiplier: 1 },
  /** Text placed inside a graphic, which has a text equivalent. */
  chartLabel: { fontFamily: bodyStrong, fontSize: 16, lineHeight: 20, maxFontSizeMultiplier: 1.25 },
  chartNumber: { fontFamily: mono, fontSize: 16, lineHeight: 20, maxFontSizeMultiplier: 1.25 },
  numberSmall: { fontFamily: mono, fontSize: 16, lineHeight: 22, maxFontSizeMultiplier: 2.4 },
  number: { fontFamily: mono, fontSize: 24, lineHeight: 30, maxFontSizeMultiplier: 2.2 },
  numberLarge: { fontFamily: mono, fontSize: 32, lineHeight: 40, maxFontSizeMultiplier: 1.7 },
  numberDisplay: { fontFamily: mono, fontSize: 88, lineHeight: 100, maxFontSizeMultiplier: 1 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof VARIANTS;
export const TEXT_VARIANTS: Record<TextVariant, TextVariantStyle> = VARIANTS;
