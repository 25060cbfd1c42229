import { render, screen } from '@testing-library/react-native';

import { isExercise } from '@/lib/content/actions/action-definition';
import { ACTIONS } from '@/lib/content/actions/action-library';

import { ExerciseIllustration } from './exercise-illustration';
import { EXERCISE_SCENES } from './figure/exercise-scenes';

const EXERCISE_KEYS = ACTIONS.filter(isExercise).map((action) => action.key);

describe('ExerciseIllustration', () => {
  it('has a start and end frame for every exercise and for no other action', () => {
    const sceneKeys = Object.keys(EXERCISE_SCENES).filter(
      (key) => EXERCISE_SCENES[key]?.frames.length === 2,
    );
    expect(new Set(sceneKeys)).toEqual(new Set(EXERCISE_KEYS));
  });

  it.each(EXERCISE_KEYS)('renders %s as an image with a one-sentence label', (actionKey) => {
    render(<ExerciseIllustration actionKey={actionKey} />);
    expect(screen.getByRole('img', { name: /^[A-Z][^.]+\.$/ })).toBeOnTheScreen();
  });

  it('renders nothing for a nonExercise action', () => {
    render(<ExerciseIllustration actionKey="call-a-friend" />);
    expect(screen.toJSON()).toBeNull();
  });
});
