import type { Settings } from './entities';

export const DEFAULT_SETTINGS: Settings = {
  paletteKey: 'sunrise',
  disclaimerAcceptedAt: null,
  goalsConfirmed: false,
  setupCompletedAt: null,
  healthConnection: 'disconnected',
  limitations: null,
  safetyAnsweredAt: null,
  skippedAssessmentSteps: [],
  assessmentCompletedAt: null,
  spokenCuesEnabled: true,
  reminder: null,
  reminderOfferAnswered: false,
  planWeekdays: [0, 1, 2, 3, 4, 5, 6],
  trialScenarioKeys: null,
  trialDoctorSummary: null,
};
