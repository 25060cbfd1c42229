import { pressButton, pressControl, renderApp } from '@test/render-app';
import { createAssessedUser } from '@test/test-runtime';

async function shareFreePdf() {
  const app = await renderApp(await createAssessedUser());
  await pressControl('tab', 'Reports');
  await pressButton(/^Doctor summary/);
  await pressButton('Share PDF');
  return app;
}

describe('The doctor PDF for a free user', () => {
  it('opens the share sheet with a PDF of the goals, scores and disclaimer', async () => {
    const { services } = await shareFreePdf();

    const [file] = services.files.sharedFiles;
    expect(file?.type).toBe('pdf');
    expect(file?.content).toContain('Get up from the floor');
    expect(file?.content).toContain('<dt>Strength</dt><dd>45</dd>');
    expect(file?.content).toContain('General wellness, not medical advice.');
  });

  it('opens the paywall for a second summary', async () => {
    const { getPathname } = await shareFreePdf();

    await pressButton('Make a new summary');

    expect(getPathname()).toBe('/paywall');
  });
});
