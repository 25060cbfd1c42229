import type { CheckInMetric, SafetyTrigger } from './taxonomy';

interface CheckInQuestion {
  title: string;
  hint: string;
  /** The labels of ratings 1 to 5. A question without them asks for a count from 0 to 7. */
  ratingLabels?: [string, string, string, string, string];
}

export const CHECK_IN_QUESTIONS: Record<CheckInMetric, CheckInQuestion> = {
  activityDays: {
    title: 'How many days were you active?',
    hint: 'In the last 7 days, count those with at least 10 minutes of walking, cycling, sport or exercise.',
  },
  strengthSessions: {
    title: 'How many times did you do strength work?',
    hint: 'Think about the last 7 days. Weights, bands and moves like sit-to-stands all count.',
  },
  sleepQuality: {
    title: 'How well did you sleep?',
    hint: 'Think about the last 7 nights.',
    ratingLabels: ['Very poorly', 'Poorly', 'Okay', 'Well', 'Very well'],
  },
  social: {
    title: 'How satisfied are you with your time with others?',
    hint: 'Think about visits, calls and outings in the last 7 days.',
    ratingLabels: ['Very unsatisfied', 'Unsatisfied', 'Okay', 'Satisfied', 'Very satisfied'],
  },
  mood: {
    title: 'How was your mood?',
    hint: 'Think about the last 7 days.',
    ratingLabels: ['Very low', 'Low', 'Okay', 'Good', 'Very good'],
  },
};

export const SAFETY_QUESTIONS: Record<SafetyTrigger, string> = {
  fall: 'Have you had a fall?',
  chestPain: 'Any chest pain?',
  fainting: 'Have you fainted?',
  suddenChange: 'Any sudden change in how you feel?',
};
