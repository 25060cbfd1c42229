import type { Domain, GoalPresetKey } from './taxonomy';

interface GoalPreset {
  title: string;
  metricTitle?: string;
  /** The weight of each linked domain, in percent. */
  weights: Partial<Record<Domain, number>>;
}

export const GOAL_PRESETS: Record<GoalPresetKey, GoalPreset> = {
  walk: {
    title: 'Walk 3 miles',
    metricTitle: 'Walk 5 km',
    weights: { strength: 15, balance: 10, walking: 40, endurance: 35 },
  },
  stairs: { title: 'Climb 2 flights', weights: { strength: 40, balance: 30, endurance: 30 } },
  travel: {
    title: 'Travel',
    weights: { strength: 15, balance: 15, walking: 25, endurance: 25, recovery: 10, mind: 10 },
  },
  groceries: { title: 'Carry groceries', weights: { strength: 50, balance: 25, walking: 25 } },
  floor: { title: 'Get up from the floor', weights: { strength: 55, balance: 45 } },
  grandchildren: {
    title: 'Play with grandchildren',
    weights: { strength: 25, balance: 25, endurance: 25, recovery: 10, connection: 15 },
  },
  independence: {
    title: 'Live independently',
    weights: { strength: 25, balance: 25, walking: 10, recovery: 10, mind: 20, connection: 10 },
  },
};
