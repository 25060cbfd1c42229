import type { SafetyTrigger } from './taxonomy';

interface EmergencySigns {
  title: string;
  signs: string[];
  sourceKey: string;
}

export const EMERGENCY_SIGNS: Record<SafetyTrigger, EmergencySigns> = {
  fall: {
    title: 'After a fall',
    signs: ['You can’t get up.', 'You may have hurt your head, neck, back or hip.'],
    sourceKey: 'nhs_falls',
  },
  chestPain: {
    title: 'Chest pain',
    signs: [
      'It came on suddenly and won’t go away.',
      'It spreads to your arm, neck, jaw, stomach or back.',
      'You also feel sweaty, sick, light-headed or short of breath.',
    ],
    sourceKey: 'nhs_chest_pain',
  },
  fainting: {
    title: 'Fainting',
    signs: [
      'It happened while exercising or lying down.',
      'You were out for over a minute, are badly hurt or have not fully recovered.',
      'You had a seizure, chest pain, a pounding heart, or trouble speaking or moving.',
    ],
    sourceKey: 'nhs_fainting',
  },
  suddenChange: {
    title: 'A sudden change',
    signs: [
      'One side of your face or body is weak.',
      'You are confused, or have trouble speaking or seeing.',
      'You suddenly lose your balance or have a severe headache.',
    ],
    sourceKey: 'cdc_stroke_signs',
  },
};
