import { render, screen } from '@testing-library/react-native';

import { FootPositionIllustration } from './foot-position-illustration';

describe('FootPositionIllustration', () => {
  it.each([
    [0, /side by side/],
    [1, /half a step ahead/],
    [2, /heel touching toes/],
    [3, /the other is lifted/],
  ])('labels stageIndex %i', (stageIndex, name) => {
    render(<FootPositionIllustration stageIndex={stageIndex} />);
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('throws a RangeError for a stageIndex above 3', () => {
    expect(() => render(<FootPositionIllustration stageIndex={4} />)).toThrow(RangeError);
  });
});
