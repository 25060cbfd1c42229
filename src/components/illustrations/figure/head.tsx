import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { COLORS } from './colors';
import type { FigureView } from './scene-definition';

const HAIR_STYLE = { fill: COLORS.hair, stroke: COLORS.outline, strokeWidth: 0.8 };
const FACE_LINE_STYLE = { fill: 'none', stroke: COLORS.face, strokeWidth: 0.7 };

/** The origin is the base of the neck. */
export function Head({ view }: { view: FigureView }): ReactElement {
  return view === 'side' ? <SideHead /> : <FrontHead />;
}

function SideHead(): ReactElement {
  return (
    <G transform="translate(2 12)">
      <Circle cx={-10.5} cy={7.5} r={5} {...HAIR_STYLE} />
      <Ellipse rx={10.3} ry={11} fill={COLORS.skin} />
      <Path d="M9.5 2L12.4 -2.4Q12.6 -3.8 9 -4.2Z" fill={COLORS.skin} />
      <Path
        d="M9.3 6C6 14 -7 14.5 -10.6 4.5C-12 0 -10.5 -5 -7 -7C-4.5 -6 -3 -3 -2 1.5C1 2.5 3.5 4.5 4.5 6.8Q7 5.6 9.3 6Z"
        {...HAIR_STYLE}
      />
      <Circle cx={-2.2} cy={-1.4} r={2.3} fill={COLORS.skinShade} />
      <Circle cx={6.6} cy={0.8} r={1} fill={COLORS.face} />
      <Circle cx={6.8} cy={0.7} r={2.9} {...FACE_LINE_STYLE} />
      <Path d="M3.9 1L-1 1.2M5 -5.4Q6.4 -6.8 8 -6.4" {...FACE_LINE_STYLE} />
    </G>
  );
}

function FrontHead(): ReactElement {
  return (
    <G transform="translate(0 12)">
      <Circle cy={12.5} r={4.6} {...HAIR_STYLE} />
      <Ellipse cy={-1.2} rx={11.8} ry={3} fill={COLORS.skinShade} />
      <Ellipse rx={10} ry={11} fill={COLORS.skin} />
      <Path
        d="M-10.4 0C-13 16.5 13 16.5 10.4 0C8.5 4 5.5 5 3 7.5C-1 4.5 -8 5.5 -10.4 0Z"
        {...HAIR_STYLE}
      />
      {[-4, 4].map((x) => (
        <G key={x}>
          <Circle cx={x} cy={-0.2} r={1} fill={COLORS.face} />
          <Circle cx={x} cy={-0.3} r={2.9} {...FACE_LINE_STYLE} />
        </G>
      ))}
      <Path d="M-1.1 0H1.1M-2.8 -5.8Q0 -8 2.8 -5.8" {...FACE_LINE_STYLE} />
    </G>
  );
}
