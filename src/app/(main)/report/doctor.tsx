import type { ReactNode } from 'react';

import { DoctorSummaryForm } from '@/components/reports/doctor-summary-form';
import { DoctorTrialUsedScreen } from '@/components/reports/doctor-trial-used-screen';
import { useFileSharing } from '@/components/reports/use-file-sharing';
import { useAppState } from '@/lib/state/context';

export default function DoctorSummaryScreen(): ReactNode {
  const canCreate = useAppState((state) => state.access.doctorPdf);
  // Using the free try replaces the form before the share sheet opens, so the state is held here.
  const sharing = useFileSharing('We couldn’t make the PDF. Please try again.');
  return canCreate ? (
    <DoctorSummaryForm sharing={sharing} />
  ) : (
    <DoctorTrialUsedScreen sharing={sharing} />
  );
}
