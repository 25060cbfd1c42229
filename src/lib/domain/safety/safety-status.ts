import { countDaysSince, type Timestamp } from '@/lib/domain/calendar';
import type { SafetyPause } from '@/lib/domain/entities';
import type { UserRecords } from '@/lib/domain/user-records';

const SAFETY_ANSWER_VALIDITY_DAYS = 7;
const GRADUAL_RETURN_DAYS = 14;
const RECENT_EVENT_DAYS = 12 * 7;

export interface SafetyStatus {
  isPaused: boolean;
  /** The uncleared events that hold the pause, oldest first. */
  activeEvents: SafetyPause[];
  /** The events of the last 12 weeks, cleared or not, oldest first. */
  recentEvents: SafetyPause[];
  hasAnsweredQuestions: boolean;
  /** The safety questions were answered in the last 7 days. */
  hasRecentAnswers: boolean;
  /** A pause was cleared in the last 2 weeks. */
  isReturningGradually: boolean;
  /** Chest pain or fainting was reported, and the user has not confirmed speaking to a doctor. */
  needsDoctorConfirmation: boolean;
}

export function isAwaitingDoctor(event: SafetyPause): boolean {
  const needsDoctor = event.trigger === 'chestPain' || event.trigger === 'fainting';
  return needsDoctor && (event.clearReason === null || event.clearReason === 'feelWell');
}

export function getSafetyStatus(
  { safetyPauses, settings }: Pick<UserRecords, 'safetyPauses' | 'settings'>,
  now: Date,
): SafetyStatus {
  const isWithinDays = (timestamp: Timestamp | null, dayCount: number): boolean =>
    timestamp !== null && countDaysSince(timestamp, now) < dayCount;
  const activeEvents = safetyPauses.filter((event) => event.clearedAt === null);

  return {
    isPaused: activeEvents.length > 0,
    activeEvents,
    recentEvents: safetyPauses.filter((event) => isWithinDays(event.startedAt, RECENT_EVENT_DAYS)),
    hasAnsweredQuestions: settings.safetyAnsweredAt !== null,
    hasRecentAnswers: isWithinDays(settings.safetyAnsweredAt, SAFETY_ANSWER_VALIDITY_DAYS),
    isReturningGradually: safetyPauses.some((event) =>
      isWithinDays(event.clearedAt, GRADUAL_RETURN_DAYS),
    ),
    needsDoctorConfirmation: safetyPauses.some(isAwaitingDoctor),
  };
}
