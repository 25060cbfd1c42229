import type { ProFeature } from './taxonomy';

export interface ProFeatureDescription {
  title: string;
  description: string;
  /** How much of the feature the free tier includes. Omitted when it includes none. */
  freeLimit?: string;
}

export const PRO_FEATURE_DESCRIPTIONS: Record<ProFeature, ProFeatureDescription> = {
  allDecades: {
    title: 'Every decade',
    description: 'See where each goal is heading, all the way to your target age.',
    freeLimit: 'Next one',
  },
  threeActions: {
    title: 'Three weekly actions',
    description: 'Work on your top three areas each week.',
    freeLimit: 'One',
  },
  index: {
    title: 'Seven-area index',
    description: 'Follow seven areas of healthy aging over months and years.',
  },
  healthTrends: {
    title: 'Health trends',
    description: 'Spot changes in your steps, sleep, walking speed and heart rate.',
  },
  weeklyPlan: {
    title: 'Weekly plan',
    description: 'Your three actions, spread over the days that suit you.',
  },
  scenario: {
    title: 'What-if scenarios',
    description: 'See how a new habit could change where you are heading.',
    freeLimit: 'One try',
  },
  monthlyReport: {
    title: 'Monthly report',
    description: 'What you did, what changed and what comes next.',
  },
  doctorPdf: {
    title: 'Doctor summary',
    description: 'One page that your doctor can read in a minute.',
    freeLimit: 'One try',
  },
  familyCard: {
    title: 'Family card',
    description: 'Share your goals and effort with the people you love.',
  },
  export: { title: 'Data export', description: 'All your data, as a spreadsheet or JSON file.' },
  unlimitedCoach: {
    title: 'Unlimited coach',
    description: 'Ask as many questions as you like.',
    freeLimit: '3 a week',
  },
};
