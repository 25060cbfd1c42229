import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { COLORS, SURFACE_OPACITY } from './colors';
import {
  BED_HEIGHT,
  COUNTER_HEIGHT,
  HANDRAIL_HEIGHT,
  SEAT_HEIGHT,
  STAIR_RISE,
  STAIR_RUN,
} from './dimensions';
import type { Fixture } from './scene-definition';

const BAR_WIDTH = 4;
const SEAT_BAR_Y = SEAT_HEIGHT - BAR_WIDTH / 2;
const COUNTER_BAR_Y = COUNTER_HEIGHT - BAR_WIDTH / 2;

function Bar({ d }: { d: string }): ReactElement {
  return <Path d={d} fill="none" stroke={COLORS.fixture} strokeWidth={BAR_WIDTH} />;
}

function Surface({ d }: { d: string }): ReactElement {
  return <Path d={d} fill={COLORS.fixture} fillOpacity={SURFACE_OPACITY} />;
}

function Stairs({ stepCount }: { stepCount: number }): ReactElement {
  const width = stepCount * STAIR_RUN;
  const height = stepCount * STAIR_RISE;
  return (
    <>
      <G opacity={0.6}>
        <Bar d={`M2 2V${HANDRAIL_HEIGHT}l${width - 4} ${height}V${height}`} />
      </G>
      <Path d={`M0 0${`v${STAIR_RISE}h${STAIR_RUN}`.repeat(stepCount)}V0Z`} fill={COLORS.fixture} />
    </>
  );
}

/** Draws `fixture` with its `x` at the origin. A chair's origin is its backrest. */
export function FixtureShape({ fixture }: { fixture: Fixture }): ReactElement {
  switch (fixture.kind) {
    case 'chair':
      return <Bar d={`M0 2V${SEAT_BAR_Y}L-2 76M0 ${SEAT_BAR_Y}H36V2`} />;
    case 'mirroredChair':
      return <Bar d={`M0 2V${SEAT_BAR_Y}L2 76M0 ${SEAT_BAR_Y}H-36V2`} />;
    case 'frontChair':
      return (
        <>
          <Surface d="M-20 52H20V76H-20Z" />
          <Bar d={`M-20 2V70q0 6 6 6H14q6 0 6 -6V2M-24 ${SEAT_BAR_Y}H24`} />
        </>
      );
    case 'wall':
      return (
        <Rect
          transform="translate(-4 0)"
          width={8}
          height={150}
          rx={2}
          fill={COLORS.fixture}
          fillOpacity={0.5}
        />
      );
    case 'counter':
      return (
        <>
          <Surface d={`M3 0V${COUNTER_BAR_Y}H${fixture.width - 3}V0Z`} />
          <Surface d={`M8 7V56H${fixture.width - 8}V7ZM8 60V72H${fixture.width - 8}V60Z`} />
          <Bar d={`M0 ${COUNTER_BAR_Y}H${fixture.width}`} />
        </>
      );
    case 'frontCounter':
      return (
        <Bar
          d={`M0 ${COUNTER_BAR_Y}H${fixture.width}M4 2V${COUNTER_BAR_Y}M${fixture.width - 4} 2V${COUNTER_BAR_Y}`}
        />
      );
    case 'bed':
      return (
        <>
          <Rect
            transform="translate(0 18)"
            width={fixture.width}
            height={BED_HEIGHT - 18}
            rx={5}
            fill={COLORS.fixture}
            fillOpacity={0.5}
          />
          <Rect
            transform={`translate(4 ${BED_HEIGHT})`}
            width={30}
            height={7}
            rx={3.5}
            fill={COLORS.equipment}
          />
          <Bar d={`M0 2V62M0 17H${fixture.width}V2`} />
        </>
      );
    case 'mat':
      return (
        <Rect
          transform="translate(0 -4)"
          width={fixture.width}
          height={4}
          rx={2}
          fill={COLORS.equipment}
        />
      );
    case 'tape':
      return <Path d="M-5 -4L-1 3H5L1 -4Z" fill={COLORS.equipment} />;
    case 'stairs':
      return <Stairs stepCount={fixture.stepCount} />;
    case 'slope':
      return (
        <Path
          d={`M0 0L${fixture.width} ${fixture.height}V0Z`}
          fill={COLORS.equipment}
          fillOpacity={0.6}
        />
      );
    case 'tree':
      return (
        <Path
          d="M-2 0V14H-17L-8 34H-13L-5 52H-9L0 74L9 52H5L13 34H8L17 14H2V0Z"
          fill={COLORS.equipment}
          fillOpacity={0.35}
        />
      );
  }
}
