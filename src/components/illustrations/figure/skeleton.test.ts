import { placeAnkle, placeHand, plantFoot, rotateLimb, STANDING } from './base-poses';
import { CHECK_SCENES } from './check-scenes';
import { EXERCISE_SCENES } from './exercise-scenes';
import { getDistance } from './geometry';
import type { Pose } from './scene-definition';
import { solveSkeleton } from './skeleton';

/** Returns the distance of each hand and ankle of `pose` from its target. */
function getTargetErrors(pose: Pose): number[] {
  const { arms, legs } = solveSkeleton(pose);
  const limbs = [...pose.arms, ...pose.legs];
  return [...arms, ...legs].map(({ end }, index) => {
    const limb = limbs[index];
    return limb && 'target' in limb ? getDistance(end, limb.target) : 0;
  });
}

describe('solveSkeleton', () => {
  it('positions a hand from the segment angles', () => {
    const arm = rotateLimb(0, 90);
    const { arms } = solveSkeleton({ ...STANDING, hip: [0, 70], arms: [arm, arm] });
    expect(arms[0].end).toEqual([expect.closeTo(25), expect.closeTo(87)]);
  });

  it('bends a knee forward in side view', () => {
    const leg = placeAnkle(0, 6);
    const { legs } = solveSkeleton({ ...STANDING, hip: [0, 50], legs: [leg, leg] });
    expect(legs[0].middle[0]).toBeGreaterThan(0);
  });

  it('keeps the arm length when the target is out of reach', () => {
    const arm = placeHand(200, 100);
    const { arms } = solveSkeleton({ ...STANDING, arms: [arm, arm] });
    expect(getDistance(arms[0].root, arms[0].end)).toBeCloseTo(49);
  });

  it('reaches every hand and ankle target of every scene within 1 unit', () => {
    const failedKeys = Object.entries({ ...EXERCISE_SCENES, ...CHECK_SCENES })
      .filter(
        ([, { frames }]) =>
          !frames.flatMap(({ pose }) => getTargetErrors(pose)).every((error) => error <= 1),
      )
      .map(([key]) => key);
    expect(failedKeys).toEqual([]);
  });
});

describe('plantFoot', () => {
  it('raises the ankle so that the toe stays on surfaceY', () => {
    expect(plantFoot(5, -90, 10)).toEqual({ target: [5, expect.closeTo(25)], footAngle: -90 });
  });
});
