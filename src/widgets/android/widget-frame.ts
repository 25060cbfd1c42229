/** The size in dp that each layout needs at a text scale of 1. */
const MIN_SIZES = {
  row: { width: 240, height: 64 },
  square: { width: 140, height: 140 },
  wide: { width: 300, height: 156 },
};

export interface WidgetSize {
  width: number;
  height: number;
}

export interface WidgetFrame extends WidgetSize {
  layout: keyof typeof MIN_SIZES;
  /** The system's font scale, reduced to what fits: a widget cannot scroll or grow. */
  textScale: number;
}

export function getWidgetFrame({ width, height }: WidgetSize, fontScale: number): WidgetFrame {
  const getMaxScale = (layout: WidgetFrame['layout']): number =>
    Math.min(width / MIN_SIZES[layout].width, height / MIN_SIZES[layout].height);
  const layout = (['wide', 'square'] as const).find((name) => getMaxScale(name) >= 1) ?? 'row';
  return {
    width,
    height,
    layout,
    textScale: Math.max(1, Math.min(fontScale, getMaxScale(layout))),
  };
}
