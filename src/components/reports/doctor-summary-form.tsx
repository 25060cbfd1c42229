import Gift from 'lucide-react-native/icons/gift';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactNode, useRef, useState } from 'react';

import { DoctorNotesCard } from '@/components/safety/doctor-notes-card';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { PRO_FEATURE_DESCRIPTIONS } from '@/lib/content/pro-features';
import { loadCheckHistory } from '@/lib/db/load-report-records';
import {
  buildDoctorSummary,
  getFieldError,
  MAX_FIELD_LENGTHS,
  type SummaryFields,
} from '@/lib/reports/doctor/doctor-summary';
import type { GeneratedFile } from '@/lib/services/files/file-service';
import { createDoctorPdf } from '@/lib/state/commands/reports';
import { useAppState, useRuntime, useUser } from '@/lib/state/context';
import { useHistoryQuery } from '@/lib/state/use-history-query';

import { DoctorSummaryPreview } from './doctor-summary-preview';
import { ShareButton } from './share-button';
import type { FileSharing } from './use-file-sharing';

/** The screen that previews and creates a new doctor summary. */
export function DoctorSummaryForm({ sharing }: { sharing: FileSharing }): ReactNode {
  const runtime = useRuntime();
  const user = useUser();
  const today = useAppState((state) => state.today);
  const isPro = useAppState((state) => state.isPro);
  const canSeeAllDecades = useAppState((state) => state.access.allDecades);
  const checkHistory = useHistoryQuery(['allCheckResults'], loadCheckHistory);
  const [fields, setFields] = useState<SummaryFields>({ name: '', question: '' });
  const isSavedRef = useRef(false);

  const summary = buildDoctorSummary({ ...fields, user, checkHistory, today, canSeeAllDecades });
  const nameError = getFieldError('name', fields.name);
  const questionError = getFieldError('question', fields.question);
  const hasFindings = checkHistory.length > 0 || user.records.safetyPauses.length > 0;
  const { title, description } = PRO_FEATURE_DESCRIPTIONS.doctorPdf;

  function updateFields(changes: Partial<SummaryFields>): void {
    isSavedRef.current = false;
    setFields({ ...fields, ...changes });
  }

  async function createPdf(): Promise<GeneratedFile> {
    const file = await createDoctorPdf(runtime, summary);
    isSavedRef.current = true;
    return file;
  }

  return (
    <Screen
      icon={Stethoscope}
      color="mind"
      title={title}
      subtitle={description}
      footer={
        <ShareButton
          label="Share PDF"
          sharing={sharing}
          disabled={nameError !== null || questionError !== null}
          createFile={createPdf}
        />
      }
    >
      {user.safety.isPaused && <DoctorNotesCard />}
      {!isPro && (
        <Notice
          icon={Gift}
          color="primary"
          title="Your first one is free"
          message={
            hasFindings
              ? 'You can share it again at any time. New ones are part of Spryway Pro.'
              : 'To get the most from it, do an ability check first. New ones are part of Spryway Pro.'
          }
        />
      )}
      <TextField
        label="Your name (optional)"
        hint={`Up to ${MAX_FIELD_LENGTHS.name} characters.`}
        error={nameError}
        autoComplete="name"
        autoCapitalize="words"
        value={fields.name}
        onChangeText={(name) => updateFields({ name })}
      />
      <TextField
        label="Your question (optional)"
        hint={`What do you most want to ask? Up to ${MAX_FIELD_LENGTHS.question} characters.`}
        error={questionError}
        multiline
        submitBehavior="blurAndSubmit"
        value={fields.question}
        onChangeText={(question) => updateFields({ question })}
      />
      <DoctorSummaryPreview summary={summary} />
      <UnsavedChangesGuard
        hasChanges={fields.name !== '' || fields.question !== ''}
        isSavedRef={isSavedRef}
      />
    </Screen>
  );
}
