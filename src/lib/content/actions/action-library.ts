import type { Domain } from '@/lib/content/taxonomy';

import type { ActionDefinition } from './action-definition';
import balance from './balance.json';
import connection from './connection.json';
import doctor from './doctor.json';
import endurance from './endurance.json';
import mind from './mind.json';
import recovery from './recovery.json';
import strength from './strength.json';
import walking from './walking.json';

/**
 * Within a domain, the most broadly useful action comes first: the order breaks ranking ties.
 * TypeScript widens JSON literals, so action-library.test.ts validates the asserted type.
 */
export const ACTIONS: readonly ActionDefinition[] = [
  ...strength,
  ...balance,
  ...walking,
  ...endurance,
  ...recovery,
  ...mind,
  ...connection,
  ...doctor,
] as ActionDefinition[];

const actionsByKey = new Map(ACTIONS.map((action) => [action.key, action]));

export function getAction(actionKey: string): ActionDefinition {
  const action = actionsByKey.get(actionKey);
  if (!action) throw new RangeError(`actionKey "${actionKey}" is not in the action library`);
  return action;
}

export function getActionDomain(actionKey: string): Domain {
  return getAction(actionKey).domains[0];
}
