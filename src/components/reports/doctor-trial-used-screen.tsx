import FileCheck from 'lucide-react-native/icons/file-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { UpgradeButton } from '@/components/billing/upgrade-button';
import { DoctorNotesCard } from '@/components/safety/doctor-notes-card';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { renderDoctorPdf } from '@/lib/state/commands/reports';
import { useAppState, useRuntime, useUser } from '@/lib/state/context';

import { ShareButton } from './share-button';
import type { FileSharing } from './use-file-sharing';

/** The doctor screen after the free try. "Delete all data" removes the saved summary. */
export function DoctorTrialUsedScreen({ sharing }: { sharing: FileSharing }): ReactNode {
  const runtime = useRuntime();
  const { isPaused } = useUser().safety;
  const savedSummary = useAppState((state) => state.settings.trialDoctorSummary);

  return (
    <Screen
      footer={
        <>
          {savedSummary !== null && (
            <ShareButton
              label="Share it again"
              sharing={sharing}
              createFile={() => renderDoctorPdf(runtime, savedSummary)}
            />
          )}
          <UpgradeButton feature="doctorPdf" label="Make a new summary" />
        </>
      }
    >
      {savedSummary === null ? (
        <EmptyState
          icon={Lock}
          title="Doctor summary"
          message="You have used your free summary. New ones are part of Spryway Pro."
        />
      ) : (
        <EmptyState
          icon={FileCheck}
          color="mind"
          title="Your free summary is saved"
          message="It shows your results from the day you made it. New ones are part of Spryway Pro."
        />
      )}
      {isPaused && <DoctorNotesCard />}
    </Screen>
  );
}
