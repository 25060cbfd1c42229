import { DOCTOR_ACTION_KEY } from '@/lib/content/actions/action-definition';
import { SAFETY_TRIGGERS, type SafetyTrigger } from '@/lib/content/taxonomy';
import type { Database } from '@/lib/db/database';
import { findCheckIn, upsertCheckIn } from '@/lib/db/repositories/check-ins';
import {
  insertSafetyPause,
  listSafetyPauses,
  updateSafetyPauses,
} from '@/lib/db/repositories/safety-pauses';
import { updateSettings } from '@/lib/db/repositories/settings';
import { listActionsOfWeek, updateWeeklyAction } from '@/lib/db/repositories/weekly-actions';
import { countDaysSince, getWeekStart, parseLocalDate, toLocalDate } from '@/lib/domain/calendar';
import type { PauseClearReason, SafetyAnswers, SafetyPause } from '@/lib/domain/entities';
import { isAwaitingDoctor } from '@/lib/domain/safety/safety-status';
import type { TransactionContext } from '@/lib/state/app-state';
import { getUserState, runCommand, type Runtime } from '@/lib/state/runtime';

/**
 * Records that the safety questions were answered, with one event for each of `triggers`. An
 * uncleared event with the same trigger in the last `duplicateWindowDays` is the same event.
 */
export function recordSafetyAnswers(
  { transaction, now, createId }: TransactionContext,
  triggers: readonly SafetyTrigger[],
  duplicateWindowDays: number,
): void {
  updateSettings(transaction, { safetyAnsweredAt: now.getTime() });
  const knownTriggers = listSafetyPauses(transaction)
    .filter(
      (event) =>
        event.clearedAt === null && countDaysSince(event.startedAt, now) < duplicateWindowDays,
    )
    .map(({ trigger }) => trigger);
  const newTriggers = triggers.filter((trigger) => !knownTriggers.includes(trigger));
  if (newTriggers.length === 0) return;

  for (const trigger of newTriggers) {
    insertSafetyPause(transaction, {
      id: createId(),
      trigger,
      startedAt: now.getTime(),
      reportedDate: toLocalDate(now),
      clearedAt: null,
      clearReason: null,
    });
  }
  // A doctor visit earlier this week did not cover the new event.
  const doctorAction = listActionsOfWeek(transaction, getWeekStart(now)).find(
    ({ actionKey }) => actionKey === DOCTOR_ACTION_KEY,
  );
  if (doctorAction)
    updateWeeklyAction(transaction, doctorAction.id, { state: 'suggested', loggedWeekdays: [] });
}

/** Saves the four safety answers outside a check-in. Returns true when any answer is yes. */
export function saveSafetyAnswers(runtime: Runtime, answers: SafetyAnswers): boolean {
  const triggers = SAFETY_TRIGGERS.filter((trigger) => answers[trigger]);
  runCommand(runtime, (context) => recordSafetyAnswers(context, triggers, 1), {
    shouldRerank: true,
  });
  return triggers.length > 0;
}

/** Resets the "yes" of the check-in that reported `event`, so that reports do not show it. */
function retractCheckInAnswer(transaction: Database, event: SafetyPause): void {
  const checkIn = findCheckIn(transaction, getWeekStart(parseLocalDate(event.reportedDate)));
  if (checkIn && checkIn.submittedAt >= event.startedAt)
    upsertCheckIn(transaction, { ...checkIn, [event.trigger]: false });
}

/** A saved free doctor summary that lists the report is deleted, and its free try is returned. */
function retractLatestReport(runtime: Runtime): void {
  const { safety, records } = getUserState(runtime.store.getState());
  const reportTime = safety.activeEvents.at(-1)?.startedAt ?? Infinity;
  const events = safety.activeEvents.filter(({ startedAt }) => startedAt === reportTime);
  const savedSummary = records.settings.trialDoctorSummary;
  const isInSavedSummary = savedSummary !== null && savedSummary.createdAt >= reportTime;

  runCommand(
    runtime,
    ({ transaction, now }) => {
      updateSafetyPauses(transaction, events, { clearedAt: now.getTime(), clearReason: 'mistake' });
      for (const event of events) retractCheckInAnswer(transaction, event);
      if (isInSavedSummary) updateSettings(transaction, { trialDoctorSummary: null });
    },
    {
      shouldRerank: true,
      entitlementChanges: isInSavedSummary ? { doctorPdfTrialUsed: false } : undefined,
    },
  );
}

/**
 * Clears the pause. "mistake" retracts the latest report only, so an earlier one still holds the
 * pause. "spokeToDoctor" also confirms the events that were cleared with "feelWell".
 */
export function clearSafetyPause(runtime: Runtime, clearReason: PauseClearReason): void {
  if (clearReason === 'mistake') {
    retractLatestReport(runtime);
    return;
  }
  runCommand(
    runtime,
    ({ transaction, now }) => {
      const events = listSafetyPauses(transaction);
      const activeEvents = events.filter(({ clearedAt }) => clearedAt === null);
      updateSafetyPauses(transaction, activeEvents, { clearedAt: now.getTime(), clearReason });
      if (clearReason === 'spokeToDoctor')
        updateSafetyPauses(transaction, events.filter(isAwaitingDoctor), { clearReason });
    },
    { shouldRerank: true },
  );
}
