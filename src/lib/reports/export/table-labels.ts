import type { TableName } from '@/lib/db/all-rows';

/** What the user calls the content of each table. */
export const TABLE_LABELS: Record<TableName, string> = {
  userProfiles: 'Profile',
  settings: 'Settings',
  goals: 'Goals',
  checkResults: 'Check results',
  checkIns: 'Check-ins',
  healthSamples: 'Health readings',
  domainScores: 'Scores',
  trajectoryCells: 'Trajectory',
  weeklyActions: 'Weekly actions',
  safetyPauses: 'Safety reports',
  coachMessages: 'Coach messages',
};
