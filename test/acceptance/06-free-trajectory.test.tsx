import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/render-app';
import { createAssessedUser } from '@test/test-runtime';

describe('Trajectory for a free user aged 72', () => {
  beforeEach(async () => {
    await renderApp(await createAssessedUser());
    await pressControl('tab', 'Trajectory');
  });

  it('shows the next decade with its reason', () => {
    expect(
      screen.getByLabelText('At 80. On Track. Your lowest score here is strength.'),
    ).toBeOnTheScreen();
  });

  it.each(['At 85, your target', 'At 90'])('locks the row "%s"', (label) => {
    expect(screen.getByLabelText(`${label}. Locked, part of Spryway Pro`)).toBeOnTheScreen();
  });

  it('leaves the locked ages out of the chart', () => {
    expect(
      screen.getByLabelText('Chart of the estimated score out of 100: 61 at age 72, 52 at age 80.'),
    ).toBeOnTheScreen();
  });
});
