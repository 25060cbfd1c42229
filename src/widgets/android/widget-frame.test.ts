import { getWidgetFrame } from './widget-frame';

describe('getWidgetFrame', () => {
  it.each([
    [140, 64, 'row'],
    [360, 139, 'row'],
    [140, 140, 'square'],
    [299, 220, 'square'],
    [300, 156, 'wide'],
  ])('gives %i by %i dp the %s layout', (width, height, layout) => {
    expect(getWidgetFrame({ width, height }, 1).layout).toBe(layout);
  });

  it.each([
    [0.85, 1],
    [1.15, 1.15],
    [2, 1.2],
  ])('clamps a fontScale of %d to %d at 360 by 220 dp', (fontScale, textScale) => {
    expect(getWidgetFrame({ width: 360, height: 220 }, fontScale).textScale).toBe(textScale);
  });
});
