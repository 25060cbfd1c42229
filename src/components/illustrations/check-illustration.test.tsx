import { render, screen } from '@testing-library/react-native';

import { CheckIllustration } from './check-illustration';

describe('CheckIllustration', () => {
  it.each([
    ['chairSetup', /against a wall/],
    ['chairStand', /stands up fully/],
    ['balanceSetup', /lets go/],
    ['singleLeg', /lifts one foot/],
    ['grip', /grip meter/],
  ] as const)('labels the %s scene', (scene, name) => {
    render(<CheckIllustration scene={scene} />);
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });
});
