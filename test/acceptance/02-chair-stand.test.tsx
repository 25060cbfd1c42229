import { screen } from '@testing-library/react-native';

import { answerSafetyQuestions, submitChairStand } from '@test/flows';
import { renderApp } from '@test/render-app';
import { createUser, readAllTables } from '@test/test-runtime';

describe('after a 72-year-old woman enters 12 stands', () => {
  let runtime;

  beforeEach(async () => {
    ({ runtime } = await renderApp(await createUser(), '/checks/chairStand'));
    await answerSafetyQuestions();
    await submitChairStand(12);
  });

  it('saves the result', () => {
    expect(readAllTables(runtime).check_results).toMatchObject([{ type: 'chairStand', value: 12 }]);
  });

  it('gives strength a score', () => {
    expect(screen.getByRole('button', { name: /^Strength\. 45\./ })).toBeOnTheScreen();
  });

  it('shows the norm range with its source', () => {
    expect(
      screen.getByLabelText('Women aged 70 to 74. The typical range is 10 to 15 stands.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Rikli and Jones, 1999/ })).toBeOnTheScreen();
  });
});
