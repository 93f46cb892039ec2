import type { TextStyle } from 'react-native';

export const fonts = {
  sans: 'IBMPlexSans_400Regular',
  sansMedium: 'IBMPlexSans_500Medium',
  sansSemiBold: 'IBMPlexSans_600SemiBold',
  sansBold: 'IBMPlexSans_700Bold',
  mono: 'IBMPlexMono_400Regular',
  monoMedium: 'IBMPlexMono_500Medium',
} as const;

/** The `figure*` variants are monospaced. IBM Plex Mono has no σ, so set σ in a text variant. */
export const typography = {
  display: { fontFamily: fonts.sansBold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.sansSemiBold, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: fonts.sansSemiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.sans, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.sansSemiBold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.sans, fontSize: 14, lineHeight: 20 },
  segment: { fontFamily: fonts.sansSemiBold, fontSize: 13, lineHeight: 16 },
  caption: { fontFamily: fonts.sansMedium, fontSize: 12.5, lineHeight: 18 },
  badge: { fontFamily: fonts.sansSemiBold, fontSize: 11.5, lineHeight: 16 },
  micro: { fontFamily: fonts.sansMedium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.sansSemiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  figureHero: { fontFamily: fonts.monoMedium, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  figureLarge: { fontFamily: fonts.monoMedium, fontSize: 21, lineHeight: 28 },
  figureMedium: { fontFamily: fonts.monoMedium, fontSize: 17, lineHeight: 24 },
  figure: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 20 },
  figureSmall: { fontFamily: fonts.mono, fontSize: 12.5, lineHeight: 18 },
  figureMicro: { fontFamily: fonts.mono, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
