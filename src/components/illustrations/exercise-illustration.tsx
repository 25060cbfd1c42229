import type { ReactElement } from 'react';

import { EXERCISE_SCENES } from './figure/exercise-scenes';
import { Scene } from './figure/scene';

/** Draws the start and end pose of an exercise. Renders nothing for a `nonExercise` action. */
export function ExerciseIllustration({ actionKey }: { actionKey: string }): ReactElement | null {
  const definition = EXERCISE_SCENES[actionKey];
  return definition ? <Scene definition={definition} /> : null;
}
