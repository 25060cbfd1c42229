import { DOMAINS, GOAL_STATUSES } from '@/lib/content/taxonomy';

import { PALETTES, TINT_OPACITY } from './palettes';

const ACCENT_TOKENS = ['textSecondary', 'primary', 'critical', ...GOAL_STATUSES, ...DOMAINS];
const SURFACE_TOKENS = [
  'background',
  'backgroundTint',
  'tabBarBackground',
  'cardBackground',
  'controlBackground',
];

const parseColor = (hexColor) =>
  [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255);

/** The WCAG 2 contrast ratio of two sRGB colors. */
function getContrastRatio(...colors) {
  const luminances = colors.map((channels) => {
    const [red, green, blue] = channels.map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  });
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(PALETTES))('the $name palette', (palette) => {
  function findLowContrastPairs(tokens, surfaces, { minRatio = 7, tintOpacity = 0 } = {}) {
    return tokens.flatMap((token) =>
      surfaces.flatMap((surface) => {
        const color = parseColor(palette[token]);
        const background = parseColor(palette[surface]).map(
          (value, index) => value + (color[index] - value) * tintOpacity,
        );
        const ratio = getContrastRatio(color, background);
        return ratio < minRatio ? [`${token} on ${surface}: ${ratio.toFixed(2)}`] : [];
      }),
    );
  }

  it('has 7:1 for every text color on every surface', () => {
    expect(findLowContrastPairs(['textPrimary', ...ACCENT_TOKENS], SURFACE_TOKENS)).toEqual([]);
  });

  it('has 7:1 for every color on its own tint', () => {
    expect(
      findLowContrastPairs(ACCENT_TOKENS, ['background', 'tabBarBackground', 'cardBackground'], {
        tintOpacity: TINT_OPACITY,
      }),
    ).toEqual([]);
  });

  it('has 7:1 for text on a filled control', () => {
    expect(
      findLowContrastPairs(['textOnPrimary'], [...ACCENT_TOKENS, 'primaryGradientEnd']),
    ).toEqual([]);
  });

  it('has 3:1 for control borders', () => {
    expect(findLowContrastPairs(['controlBorder'], SURFACE_TOKENS, { minRatio: 3 })).toEqual([]);
  });
});
