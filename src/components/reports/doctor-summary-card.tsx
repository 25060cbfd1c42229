import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { FeatureCard } from '@/components/billing/feature-card';
import type { ColoredIcon } from '@/components/icons';
import { ListCard } from '@/components/ui/list-card';
import { PRO_FEATURE_DESCRIPTIONS } from '@/lib/content/pro-features';
import type { AppState } from '@/lib/state/app-state';
import { useAppState } from '@/lib/state/context';

const PATH = '/report/doctor';
const ICON: ColoredIcon = { icon: Stethoscope, color: 'mind' };

/** Returns what the doctor screen offers without a subscription, or null when that is nothing. */
function getFreeOffer({ isPro, access, settings, user }: AppState): string | null {
  if (isPro) return null;
  if (access.doctorPdf) return 'Your first PDF is free';
  if (user?.safety.isPaused) return 'See what to tell your doctor';
  return settings.trialDoctorSummary === null ? null : 'Share your saved PDF again';
}

/** Links to the doctor screen. It is marked as paid only when nothing there is free. */
export function DoctorSummaryCard(): ReactNode {
  const freeOffer = useAppState(getFreeOffer);
  if (freeOffer === null) {
    return (
      <FeatureCard {...ICON} feature="doctorPdf" subtitle="A PDF for your next visit" path={PATH} />
    );
  }
  return (
    <ListCard
      {...ICON}
      title={PRO_FEATURE_DESCRIPTIONS.doctorPdf.title}
      subtitle={freeOffer}
      onPress={() => router.navigate(PATH)}
    />
  );
}
