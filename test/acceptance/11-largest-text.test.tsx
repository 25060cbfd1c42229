import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { findAccessibilityFaults } from '@test/native-tree';
import { pressControl, renderApp } from '@test/render-app';
import { createAssessedUser } from '@test/test-runtime';

// test/layout checks that nothing is clipped at this size, which Jest cannot see.
describe('at the largest text size with the screen reader on', () => {
  beforeEach(async () => {
    const seed = await createAssessedUser();
    seed.services.screenReader.isEnabled.mockResolvedValue(true);
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 3.571 } });
    await renderApp(seed);
  });

  it('labels every element of Home and truncates no text', () => {
    expect(findAccessibilityFaults()).toEqual([]);
  });

  it.each([
    ['button', 'Settings'],
    ['button', /^You’re On Track at 80/],
    ['button', /^Strength/],
    ['button', /^Sit to stand/],
    ['checkbox', 'Sit to stand: done today'],
    ['button', 'I fell or feel unwell'],
  ])('keeps the %s %s on Home', (role, name) => {
    expect(screen.getByRole(role, { name })).toBeOnTheScreen();
  });

  it('reads the text of each status chip', async () => {
    await pressControl('tab', 'Trajectory');
    expect(screen.getAllByLabelText(/^(Now|At 80)\. On Track\./)).toHaveLength(2);
  });
});
