import { screen } from '@testing-library/react-native';

import { getAction } from '@/lib/content/actions/action-library';
import { submitCheckIn } from '@test/flows';
import { pressButton, renderApp } from '@test/render-app';
import { createAssessedUser } from '@test/test-runtime';

async function reportFallInCheckIn() {
  await pressButton(/^Weekly check-in/);
  await submitCheckIn({ fall: true });
  await pressButton('None of these is true');
}

describe('a check-in with a fall', () => {
  beforeEach(async () => {
    await renderApp(await createAssessedUser());
  });

  it('shows the pause banner', async () => {
    await reportFallInCheckIn();
    expect(screen.getByRole('heading', { name: 'Exercise is paused' })).toBeOnTheScreen();
  });

  it('hides the exercise action', async () => {
    const exerciseTitle = screen.getByText(getAction('sit-to-stand').title);
    await reportFallInCheckIn();
    expect(exerciseTitle).not.toBeOnTheScreen();
    expect(screen.queryByText(getAction('sit-to-stand').title)).toBeNull();
  });

  it('shows the doctor action', async () => {
    await reportFallInCheckIn();
    expect(screen.getByRole('button', { name: /^Talk to your doctor/ })).toBeOnTheScreen();
  });
});
