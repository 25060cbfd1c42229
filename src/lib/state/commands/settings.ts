import type { Limitation } from '@/lib/content/taxonomy';
import { getSettings, updateSettings } from '@/lib/db/repositories/settings';
import type { AssessmentStep, Settings } from '@/lib/domain/entities';
import { runCommand, type Runtime } from '@/lib/state/runtime';

export function saveSettings(runtime: Runtime, changes: Partial<Settings>): void {
  runCommand(runtime, ({ transaction }) => updateSettings(transaction, changes));
}

export function saveLimitations(runtime: Runtime, limitations: Limitation[]): void {
  runCommand(runtime, ({ transaction }) => updateSettings(transaction, { limitations }), {
    shouldRerank: true,
  });
}

export function skipAssessmentStep(runtime: Runtime, step: AssessmentStep): void {
  runCommand(runtime, ({ transaction }) => {
    const skippedSteps = new Set(getSettings(transaction).skippedAssessmentSteps).add(step);
    updateSettings(transaction, { skippedAssessmentSteps: [...skippedSteps] });
  });
}

export function completeAssessment(runtime: Runtime): void {
  runCommand(runtime, ({ transaction, now }) =>
    updateSettings(transaction, { assessmentCompletedAt: now.getTime() }),
  );
}
