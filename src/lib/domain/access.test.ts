import { PRO_FEATURES } from '@/lib/content/taxonomy';
import { NOW } from '@test/builders';

import { canUseFeature, FREE_ENTITLEMENT } from './access';

function listUsableFeatures(overrides) {
  return PRO_FEATURES.filter((feature) =>
    canUseFeature(feature, { ...FREE_ENTITLEMENT, ...overrides }, NOW),
  );
}

it('gives a new free user the two trials only', () => {
  expect(listUsableFeatures({})).toEqual(['scenario', 'doctorPdf']);
});

it('locks a trial feature after its trial is used', () => {
  expect(listUsableFeatures({ scenarioTrialUsed: true })).toEqual(['doctorPdf']);
});

it('gives a subscriber every feature before expiresAt', () => {
  expect(listUsableFeatures({ isPro: true, expiresAt: NOW.getTime() + 1 })).toEqual(PRO_FEATURES);
});

it('returns to the free tier at expiresAt', () => {
  expect(listUsableFeatures({ isPro: true, expiresAt: NOW.getTime() })).toEqual([
    'scenario',
    'doctorPdf',
  ]);
});
