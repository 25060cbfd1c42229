import { saveEntitlement } from '@/lib/state/commands/entitlement';
import { listHostElements } from '@test/native-tree';
import { renderApp } from '@test/render-app';
import { createSampleUser } from '@test/test-runtime';

/** Each route, with a pattern for content that only Pro unlocks. */
const PAID_CONTENT = [
  ['/', /At 80: (Strong|On Track|At Risk)/],
  ['/', /(done today[^]*){3}/],
  ['/trajectory', /\d+ at age (80|85|90)|At 80\. (Strong|On Track|At Risk)/],
  ['/areas', /Move \d+/],
  ['/areas/heart', /out of 100/],
  ['/trends', /[\d,]+ steps/],
  ['/plan', /Wednesday/],
  ['/scenario/result?changes=sleep,steps,strength', /Without the change/],
  ['/report/month', /January 2027/],
  ['/report/doctor', /\d+ stands/],
  ['/report/family', /Walk 3 miles/],
  ['/export', /CSV/],
];

/** Every text and label of the top screen, including those hidden from the screen reader. */
function readTopScreenText() {
  const topScreen = listHostElements().findLast(({ type }) => type === 'RNSScreen');
  return listHostElements(topScreen)
    .flatMap(({ props, children }) => [props['aria-label'], props.accessibilityLabel, ...children])
    .filter((text) => typeof text === 'string')
    .join('\n');
}

/** The free tries are used, so that they unlock nothing. A lapsed user has their Pro history. */
async function openRoute(path, tier) {
  const seed = await createSampleUser('recentPro', { weekCount: 1, isPro: tier !== 'free' });
  saveEntitlement(seed, { scenarioTrialUsed: true, doctorPdfTrialUsed: true });
  if (tier === 'lapsed') seed.services.billing.mode = 'expire';
  await renderApp(seed, path);
}

describe.each(PAID_CONTENT)('a deep link to %s', (path, pattern) => {
  it(`renders ${pattern} for a paid user`, async () => {
    await openRoute(path, 'paid');
    expect(readTopScreenText()).toMatch(pattern);
  });

  it.each(['free', 'lapsed'])(`offers Pro in place of ${pattern} to a %s user`, async (tier) => {
    await openRoute(path, tier);
    expect(readTopScreenText()).not.toMatch(pattern);
    expect(readTopScreenText()).toMatch(/\bPro\b/);
  });
});
