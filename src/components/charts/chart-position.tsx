import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ChartPositionProps extends PropsWithChildren {
  /** The center, as fractions of the parent's width and height. */
  x: number;
  y?: number;
}

const FRAME_WIDTH = 120;
const FRAME_HEIGHT = 48;

/**
 * Centers a label or marker on a point of its parent. Charts stretch an SVG over the parent and
 * position everything else with this, so they need no layout pass and their text scales natively.
 */
export function ChartPosition({ x, y = 0.5, children }: ChartPositionProps): ReactNode {
  return (
    <View style={[styles.frame, { left: `${x * 100}%`, top: `${y * 100}%` }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
    marginLeft: -FRAME_WIDTH / 2,
    marginTop: -FRAME_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
