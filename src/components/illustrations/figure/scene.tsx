import type { ReactElement } from 'react';
import { Ellipse, G } from 'react-native-svg';

import { Arrow } from './arrow';
import { COLORS, COMPANION_SHIRT, SURFACE_OPACITY } from './colors';
import { CANVAS_WIDTH } from './dimensions';
import { Figure } from './figure';
import { FixtureShape } from './fixture-shape';
import { IllustrationCanvas } from './illustration-canvas';
import type { Fixture, Frame, Pair, Point, SceneDefinition } from './scene-definition';

const CENTER_X = CANVAS_WIDTH / 2;
const FLOOR_Y = 167;
const FRAME_SPACING = 180;
const TRANSITION_ARROW: Pair<Point> = [
  [CENTER_X - 13, 84],
  [CENTER_X + 13, 84],
];

function isForegroundFixture(fixture: Fixture): boolean {
  return fixture.kind === 'frontCounter';
}

function FixtureLayer({ fixtures }: { fixtures: readonly Fixture[] }): ReactElement {
  return (
    <>
      {fixtures.map((fixture) => (
        <G key={`${fixture.kind}:${fixture.x}`} transform={`translate(${fixture.x} 0)`}>
          <FixtureShape fixture={fixture} />
        </G>
      ))}
    </>
  );
}

interface SceneFrameProps {
  frame: Frame;
  fixtures: readonly Fixture[];
}

function SceneFrame({ frame, fixtures }: SceneFrameProps): ReactElement {
  return (
    <>
      <Ellipse cy={-1} rx={62} ry={4} fill={COLORS.fixture} fillOpacity={SURFACE_OPACITY} />
      <FixtureLayer fixtures={fixtures.filter((fixture) => !isForegroundFixture(fixture))} />
      {frame.companionPose && (
        <G opacity={0.7}>
          <Figure pose={frame.companionPose} shirt={COMPANION_SHIRT} />
        </G>
      )}
      <Figure pose={frame.pose} />
      <FixtureLayer fixtures={fixtures.filter(isForegroundFixture)} />
      {frame.motionArrow && <Arrow points={frame.motionArrow} strokeWidth={2} />}
    </>
  );
}

/** Draws one centered frame, or a start frame, an arrow and an end frame. */
export function Scene({ definition }: { definition: SceneDefinition }): ReactElement {
  const { description, fixtures, frames, scale = 1 } = definition;
  const firstFrameX = CENTER_X - (FRAME_SPACING * (frames.length - 1)) / 2;
  return (
    <IllustrationCanvas description={description}>
      {frames.map((frame, index) => (
        <G
          key={index}
          transform={`translate(${firstFrameX + index * FRAME_SPACING} ${FLOOR_Y}) scale(${scale} ${-scale})`}
        >
          <SceneFrame frame={frame} fixtures={fixtures} />
        </G>
      ))}
      {frames.length === 2 && <Arrow points={TRANSITION_ARROW} strokeWidth={3.4} />}
    </IllustrationCanvas>
  );
}
