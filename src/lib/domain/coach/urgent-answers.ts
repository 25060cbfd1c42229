import type { CoachAnswer, Urgency } from './coach-types';

export const URGENT_ANSWERS: Record<Urgency, CoachAnswer> = {
  medical: {
    text: 'Your safety comes first. If you are struggling to breathe or have any emergency sign, call for help now.\n\nIf not, stop exercising, answer four safety questions and talk to your doctor.',
    sourceKey: null,
    nextStepKey: 'urgent:medical',
  },
  selfHarm: {
    text: 'I’m sorry you are going through this. You don’t have to face it alone. Please call now to talk to someone, at any hour.\n\nIf you have hurt yourself or are in danger, call for emergency help. If you can, ask someone you trust to stay with you.',
    sourceKey: null,
    nextStepKey: 'urgent:selfHarm',
  },
};
