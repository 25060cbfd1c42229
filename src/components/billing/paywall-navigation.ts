import { router } from 'expo-router';

import { navigateBack } from '@/components/ui/navigation';
import type { ProFeature } from '@/lib/content/taxonomy';

const FEATURE_PATHS: Record<ProFeature, string> = {
  allDecades: '/trajectory',
  threeActions: '/',
  index: '/areas',
  healthTrends: '/trends',
  weeklyPlan: '/plan',
  scenario: '/scenario',
  monthlyReport: '/report/month',
  doctorPdf: '/report/doctor',
  familyCard: '/report/family',
  export: '/export',
  unlimitedCoach: '/coach',
};

/**
 * Takes a subscriber to `feature`. `navigateToPaywall` sets `origin`, and then the screen below needs
 * the feature. A deep link has no `origin`, and only Home or an unrelated screen below it.
 */
export function navigateToUnlockedFeature(feature: ProFeature | undefined, origin?: string): void {
  if (feature && origin !== 'feature') router.dismissTo(FEATURE_PATHS[feature]);
  else navigateBack();
}
