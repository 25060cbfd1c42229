import type { Domain, GoalStatus, PaletteKey } from '@/lib/content/taxonomy';

/** The tokens that can color text, icons and tints. Domains and statuses are their own tokens. */
export type ColorToken =
  'textPrimary' | 'textSecondary' | 'textOnPrimary' | 'primary' | 'critical' | Domain | GoalStatus;

/** The colors of the landscape illustration, from the top of the sky to the foreground. */
export interface LandscapeColors {
  skyTop: string;
  skyMiddle: string;
  horizon: string;
  sun: string;
  farHill: string;
  middleHill: string;
  nearHill: string;
  tree: string;
}

export interface Palette extends Record<ColorToken, string> {
  name: string;
  isDark: boolean;
  background: string;
  backgroundTint: string;
  tabBarBackground: string;
  cardBackground: string;
  cardBorder: string;
  controlBackground: string;
  controlBorder: string;
  primaryGradientEnd: string;
  landscape: LandscapeColors;
}

/** The domain colors of the dark palettes. Outlined shapes use them as fills in every palette. */
export const DOMAIN_FILL_COLORS: Record<Domain, string> = {
  strength: '#FF9C8A',
  balance: '#C9A8FF',
  walking: '#5EE3AE',
  endurance: '#FF9CC6',
  recovery: '#9CB4FF',
  mind: '#67DDF0',
  connection: '#FCCB57',
};

const DARK_COLORS = {
  isDark: true,
  textPrimary: '#F8F5FA',
  critical: '#FF9C9C',
  Strong: '#5EE3AE',
  OnTrack: '#9CC4FF',
  AtRisk: '#FCCB57',
  ...DOMAIN_FILL_COLORS,
};

export const PALETTES: Record<PaletteKey, Palette> = {
  sunrise: {
    ...DARK_COLORS,
    name: 'Sunrise',
    background: '#0E0B12',
    backgroundTint: '#2A1528',
    tabBarBackground: '#17111D',
    cardBackground: '#1C1624',
    cardBorder: '#372F41',
    controlBackground: '#282032',
    controlBorder: '#8D85A0',
    textSecondary: '#C4BDD0',
    primary: '#FFA46B',
    primaryGradientEnd: '#FF8FB1',
    textOnPrimary: '#1B0D04',
    landscape: {
      skyTop: '#1F1638',
      skyMiddle: '#63305F',
      horizon: '#EE9468',
      sun: '#FFE3B8',
      farHill: '#7B4468',
      middleHill: '#4B2C52',
      nearHill: '#2E1E3A',
      tree: '#120D1A',
    },
  },
  ocean: {
    ...DARK_COLORS,
    name: 'Ocean',
    background: '#080E15',
    backgroundTint: '#0D2338',
    tabBarBackground: '#0D1620',
    cardBackground: '#101B27',
    cardBorder: '#283747',
    controlBackground: '#172534',
    controlBorder: '#7C8FA3',
    textSecondary: '#B9C7D5',
    primary: '#6FDCE8',
    primaryGradientEnd: '#9CB4FF',
    textOnPrimary: '#04131A',
    landscape: {
      skyTop: '#0C1A38',
      skyMiddle: '#1D4D78',
      horizon: '#7CCFD6',
      sun: '#F0FBFF',
      farHill: '#346A8C',
      middleHill: '#1F4566',
      nearHill: '#152B43',
      tree: '#08111C',
    },
  },
  forest: {
    ...DARK_COLORS,
    name: 'Forest',
    background: '#090F0C',
    backgroundTint: '#12261A',
    tabBarBackground: '#0E1712',
    cardBackground: '#121C16',
    cardBorder: '#2A392F',
    controlBackground: '#19271F',
    controlBorder: '#7F9486',
    textSecondary: '#BCCABF',
    primary: '#B5E37C',
    primaryGradientEnd: '#66DDB0',
    textOnPrimary: '#0A1504',
    landscape: {
      skyTop: '#0D2626',
      skyMiddle: '#25584B',
      horizon: '#D5CE7E',
      sun: '#FFF6CC',
      farHill: '#467552',
      middleHill: '#2A4F3A',
      nearHill: '#1A3125',
      tree: '#08120C',
    },
  },
  daylight: {
    name: 'Daylight',
    isDark: false,
    background: '#FBF7F4',
    backgroundTint: '#FFEDDF',
    tabBarBackground: '#FFFFFF',
    cardBackground: '#FFFFFF',
    cardBorder: '#E2D9D4',
    controlBackground: '#F3ECE8',
    controlBorder: '#7C7388',
    textPrimary: '#1F1724',
    textSecondary: '#4F4659',
    primary: '#7C3004',
    primaryGradientEnd: '#8F1D48',
    textOnPrimary: '#FFFFFF',
    critical: '#8C1717',
    Strong: '#095237',
    OnTrack: '#164489',
    AtRisk: '#614200',
    strength: '#852613',
    balance: '#57309A',
    walking: '#095237',
    endurance: '#861A4C',
    recovery: '#293F94',
    mind: '#084E5C',
    connection: '#614200',
    landscape: {
      skyTop: '#BFD7F5',
      skyMiddle: '#FBD9D3',
      horizon: '#FFC48F',
      sun: '#FFFAEB',
      farHill: '#E5A9A6',
      middleHill: '#C98CA2',
      nearHill: '#EBD3D6',
      tree: '#6B3F63',
    },
  },
};

/** The opacity of a color used as the background of its own text or icon. */
export const TINT_OPACITY = 0.1;

/** Returns the six-digit `hexColor` with an alpha channel. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
