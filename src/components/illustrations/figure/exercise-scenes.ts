import { ARM_STRENGTH_SCENES } from './arm-strength-scenes';
import { BALANCE_SCENES } from './balance-scenes';
import { ENDURANCE_SCENES } from './endurance-scenes';
import { LEG_STRENGTH_SCENES } from './leg-strength-scenes';
import type { SceneDefinitions } from './scene-definition';
import { TAI_CHI_SCENES } from './tai-chi-scenes';
import { WALKING_SCENES } from './walking-scenes';

/** Keyed by action key. */
export const EXERCISE_SCENES: SceneDefinitions = {
  ...LEG_STRENGTH_SCENES,
  ...ARM_STRENGTH_SCENES,
  ...BALANCE_SCENES,
  ...TAI_CHI_SCENES,
  ...WALKING_SCENES,
  ...ENDURANCE_SCENES,
};
