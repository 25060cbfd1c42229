import type { Domain, IndexArea, NormMetric } from './taxonomy';

interface IndexAreaDefinition {
  label: string;
  /** What the area measures, in a few words. */
  summary: string;
  /** Tells the user what the score measures, and what it does not. */
  description: string;
  formula: string;
  /** The ability scores and the input scores that `scoreIndex` averages for the area. */
  domains: Domain[];
  metrics: NormMetric[];
  sourceKeys: string[];
}

export const INDEX_AREA_DEFINITIONS: Record<IndexArea, IndexAreaDefinition> = {
  move: {
    label: 'Move',
    summary: 'Strength and walking',
    description: 'How strong you are, how you walk and how often you train your muscles.',
    formula: 'Move is the average of the scores above that have data.',
    domains: ['strength', 'walking'],
    metrics: ['strengthSessions'],
    sourceKeys: ['rikli_jones_1999', 'studenski_2011', 'who_2020'],
  },
  heart: {
    label: 'Heart',
    summary: 'Activity, not a heart test',
    description: 'How active you are, your resting pulse and your stairs. It is not a heart test.',
    formula: 'Heart is the average of the scores above that have data.',
    domains: ['endurance'],
    metrics: ['restingHr', 'flights'],
    sourceKeys: ['nhanes_2011_2018_activity', 'nhanes_1999_2018_pulse', 'song_2023'],
  },
  recover: {
    label: 'Recover',
    summary: 'How you sleep',
    description: 'How well and how long you sleep. It is not a sleep study.',
    formula: 'Recover is the average of the scores above that have data.',
    domains: [],
    metrics: ['sleepQuality', 'sleepMin'],
    sourceKeys: ['nhanes_2005_2008_sleep_quality', 'hirshkowitz_2015'],
  },
  mind: {
    label: 'Mind',
    summary: 'Mood, not a memory test',
    description: 'Your mood, as you rate it each week. It is not a memory test.',
    formula: 'Mind comes from your last four check-ins.',
    domains: [],
    metrics: ['mood'],
    sourceKeys: ['gss_2018_2021'],
  },
  connect: {
    label: 'Connect',
    summary: 'Time with others',
    description: 'How satisfied you are with your time with others, not how many people you see.',
    formula: 'Connect comes from your last four check-ins.',
    domains: [],
    metrics: ['social'],
    sourceKeys: ['gss_2018_2021', 'holt_lunstad_2010'],
  },
  protect: {
    label: 'Protect',
    summary: 'Balance and falls',
    description: 'Your balance, and any falls you told us about. It is not a falls assessment.',
    formula: 'Protect is your balance score, minus 15 for each fall in the last 26 weeks.',
    domains: ['balance'],
    metrics: [],
    sourceKeys: ['cdc_steadi_four_stage', 'montero_odasso_2022'],
  },
  live: {
    label: 'Live',
    summary: 'Your goals today',
    description: 'How ready you are today for the goals you chose. It is not a life expectancy.',
    formula: 'Live is the average of your goals’ scores, so it also moves when you change goals.',
    domains: [],
    metrics: [],
    sourceKeys: ['rikli_jones_2013', 'nhanes_2007_2018_function'],
  },
};
