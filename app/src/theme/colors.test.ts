import { describe, expect, it } from 'vitest';

import { PALETTES } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['accent', 'gain', 'loss', 'warning', 'pro', 'muted'] as const;

// WCAG 2.2 definitions of relative luminance and contrast ratio.
function calculateLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('%s palette', (_, palette) => {
  const pairs = [
    ...(['text', ...TONES] as const).flatMap((color) =>
      (['background', 'card', 'inset', 'thumb'] as const).map((surface) => ({
        name: `${color} on ${surface}`,
        foreground: palette[color],
        background: palette[surface],
      })),
    ),
    ...TONES.flatMap((tone) =>
      ([tone, 'text'] as const).map((color) => ({
        name: `${color} on the ${tone} tint`,
        foreground: palette[color],
        background: palette.tint[tone],
      })),
    ),
    ...(['primaryFill', 'destructiveFill'] as const).map((fill) => ({
      name: `onFill on ${fill}`,
      foreground: palette.onFill,
      background: palette[fill],
    })),
  ];

  it.each(pairs)('has a contrast ratio of at least 4.5 for $name', ({ foreground, background }) => {
    expect(calculateContrastRatio(foreground, background)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
