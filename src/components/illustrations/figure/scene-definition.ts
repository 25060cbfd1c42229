/**
 * Coordinates are local to a frame: the origin is on the floor at its center, and y points up.
 * Angles are in degrees. A figure in side view faces positive x.
 */
export type Point = readonly [x: number, y: number];

export type Pair<Value> = readonly [Value, Value];

export type LimbPose =
  | {
      /** Upper and lower segment, measured from straight down toward positive x. */
      angles: Pair<number>;
      /** Visible fraction of each segment, for a limb that points out of the picture plane. */
      foreshortening?: Pair<number>;
    }
  | {
      /** Position of the hand or ankle. Inverse kinematics supplies the angles. */
      target: Point;
    };

/** A positive `footAngle` raises the toes. */
export type LegPose = LimbPose & { footAngle?: number };

export type FigureView = 'side' | 'front';

export type HeldItemKind = 'can' | 'bag' | 'band' | 'gripMeter';

export interface Pose {
  view: FigureView;
  hip: Point;
  /** Measured from upright toward positive x. */
  torsoAngle: number;
  /** Measured like `torsoAngle`. Defaults to a fraction of it. */
  headAngle?: number;
  /** Near then far in side view; negative x then positive x in front view. */
  arms: Pair<LimbPose>;
  legs: Pair<LegPose>;
  heldItem?: HeldItemKind;
}

export type Fixture =
  | { kind: 'chair' | 'mirroredChair' | 'frontChair' | 'wall' | 'tree' | 'tape'; x: number }
  | { kind: 'counter' | 'frontCounter' | 'mat' | 'bed'; x: number; width: number }
  | { kind: 'slope'; x: number; width: number; height: number }
  | { kind: 'stairs'; x: number; stepCount: number };

export interface Frame {
  pose: Pose;
  /** A second person, drawn behind the main figure. */
  companionPose?: Pose;
  /** Start and end of a small arrow that marks a subtle movement. */
  motionArrow?: Pair<Point>;
}

export interface SceneDefinition {
  /** One sentence for the screen reader. */
  description: string;
  scale?: number;
  /** Drawn in every frame. */
  fixtures: readonly Fixture[];
  frames: readonly [Frame] | Pair<Frame>;
}

export type SceneDefinitions = Readonly<Record<string, SceneDefinition>>;
