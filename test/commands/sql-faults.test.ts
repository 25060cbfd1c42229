import { QUESTIONS } from '@/lib/domain/coach/question-library';
import { createPresetGoalInput } from '@/lib/domain/goals/goal-rules';
import * as actions from '@/lib/state/commands/actions';
import { saveCheckIn } from '@/lib/state/commands/check-in';
import { removeCheckResult, saveCheckResult } from '@/lib/state/commands/checks';
import { answerSelectedQuestion, saveCoachExchange } from '@/lib/state/commands/coach';
import { deleteAllData } from '@/lib/state/commands/delete-all-data';
import { saveEntitlement } from '@/lib/state/commands/entitlement';
import * as goals from '@/lib/state/commands/goals';
import { connectHealthStore, saveHealthValues } from '@/lib/state/commands/health';
import { savePlanWeekdays } from '@/lib/state/commands/plan';
import { saveReminder } from '@/lib/state/commands/reminder';
import { createDoctorPdf } from '@/lib/state/commands/reports';
import { clearSafetyPause, saveSafetyAnswers } from '@/lib/state/commands/safety';
import { runScenario } from '@/lib/state/commands/scenario';
import * as settings from '@/lib/state/commands/settings';
import * as setup from '@/lib/state/commands/setup';
import { refreshAppState } from '@/lib/state/runtime';
import { buildCheckInAnswers, buildHealthValues, DOCTOR_SUMMARY } from '@test/builders';
import { createAssessedUser, getUser, readAllTables } from '@test/test-runtime';

const FALL = buildCheckInAnswers({ fall: true });

const getActionKey = ({ actions: [action] }) => action.actionKey;
const getGoalId = ({ records }) => records.goals[1].id;

/** Each command that writes, with its arguments. backup.test.ts covers restoreBackup. */
const CASES = [
  [refreshAppState],
  [deleteAllData],
  [connectHealthStore],
  [setup.acceptDisclaimer],
  [setup.completeSetup],
  [setup.saveProfile, ({ records }) => [{ ...records.profile, birthYear: 1939 }]],
  [settings.completeAssessment],
  [settings.saveSettings, () => [{ paletteKey: 'ocean' }]],
  [settings.saveLimitations, () => [['knee']]],
  [settings.skipAssessmentStep, () => ['limitations']],
  [goals.addGoal, () => [createPresetGoalInput('walk', 85)]],
  [goals.editGoal, (user) => [getGoalId(user), createPresetGoalInput('travel', 90)]],
  [goals.removeGoal, (user) => [getGoalId(user)]],
  [goals.moveGoalUp, (user) => [getGoalId(user)]],
  [actions.logActionToday, (user) => [getActionKey(user), true]],
  [actions.markActionDone, (user) => [getActionKey(user), true]],
  [actions.declineAction, (user) => [getActionKey(user), 'pain', 'knee']],
  [actions.selectAction, () => ['call-a-friend']],
  [saveCheckIn, () => [FALL]],
  [saveSafetyAnswers, () => [FALL]],
  [clearSafetyPause, () => ['spokeToDoctor'], FALL],
  [clearSafetyPause, () => ['mistake'], FALL],
  [saveCheckResult, () => [{ type: 'grip', value: 25 }]],
  [removeCheckResult, ({ records }) => [records.checkResults[0].id]],
  [saveHealthValues, () => [buildHealthValues('steps', 6000)]],
  [saveReminder, () => [{ weekday: 0, hour: 9, minute: 0 }]],
  [savePlanWeekdays, () => [[0, 2]]],
  [saveEntitlement, () => [{ isPro: true, expiresAt: Date.UTC(2030, 0) }]],
  [runScenario, () => [['strength']]],
  [createDoctorPdf, () => [DOCTOR_SUMMARY]],
  [
    saveCoachExchange,
    (_, runtime) => [answerSelectedQuestion(runtime, Object.values(QUESTIONS)[0])],
  ],
].map(([command, getArguments = () => [], checkIn = {}]) => ({
  name: command.name,
  command,
  getArguments,
  checkIn,
}));

function readState(runtime) {
  const { store, services } = runtime;
  const {
    isPro = false,
    scenarioTrialUsed = false,
    doctorPdfTrialUsed = false,
  } = services.entitlementStore.read() ?? {};
  return JSON.stringify([
    readAllTables(runtime),
    store.getState().revision,
    isPro,
    scenarioTrialUsed,
    doctorPdfTrialUsed,
  ]);
}

/** Runs `command` with its statement number `failingIndex` throwing. Returns null if it has fewer. */
async function runWithFault(runtime, command, failingIndex) {
  const { sqlLogger } = runtime.services;
  const statements = [];
  sqlLogger.logQuery = (query) => {
    if (statements.push(query) === failingIndex + 1) throw new Error('disk I/O error');
  };
  const [{ status }] = await Promise.allSettled([Promise.resolve().then(command)]);
  sqlLogger.logQuery = () => {};
  return failingIndex < statements.length ? { statement: statements[failingIndex], status } : null;
}

it.each(CASES)(
  '$name throws and changes nothing when any one statement fails',
  async ({ command, getArguments, checkIn }) => {
    const runtime = await createAssessedUser({ presetKeys: ['floor', 'travel'], checkIn });
    const commandArguments = getArguments(getUser(runtime), runtime);
    const expectedState = readState(runtime);
    const outcomes = [];

    for (;;) {
      const outcome = await runWithFault(
        runtime,
        () => command(runtime, ...commandArguments),
        outcomes.length,
      );
      if (!outcome) break;
      outcomes.push({ ...outcome, isUnchanged: readState(runtime) === expectedState });
    }

    expect(outcomes.at(-1).statement).toBe('commit');
    expect(
      outcomes.filter(({ status, isUnchanged }) => status !== 'rejected' || !isUnchanged),
    ).toEqual([]);
  },
);
