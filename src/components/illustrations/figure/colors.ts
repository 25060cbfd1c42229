/** Fixed colors that read on both dark and white cards. */
export const COLORS = {
  skin: '#E7B48E',
  skinShade: '#C8926C',
  face: '#4A3340',
  hair: '#DDD8E6',
  outline: '#8F87A3',
  trousers: '#7F9BEA',
  trousersShade: '#5C75C4',
  shoe: '#F3EFF8',
  shoeShade: '#C6BFD6',
  fixture: '#8D7DA6',
  equipment: '#3DBB94',
  equipmentShade: '#2A8F71',
  accent: '#F08A45',
} as const;

export interface ShirtColors {
  torso: string;
  sleeve: string;
  sleeveShade: string;
}

export const PRIMARY_SHIRT: ShirtColors = {
  torso: '#FF9C8A',
  sleeve: '#F0826F',
  sleeveShade: '#CF6A5A',
};

export const COMPANION_SHIRT: ShirtColors = {
  torso: '#C9A8FF',
  sleeve: '#B18DF0',
  sleeveShade: '#9471D1',
};

/** Opacity of large fixture surfaces, which tint the card behind them. */
export const SURFACE_OPACITY = 0.22;
