import { DOCTOR_ACTION_KEY } from '@/lib/content/actions/action-definition';
import { getAction, getActionDomain } from '@/lib/content/actions/action-library';
import type { Domain } from '@/lib/content/taxonomy';
import { isActionAllowed } from '@/lib/domain/safety/eligibility';
import { findFallRisk } from '@/lib/domain/safety/fall-risk';
import type { UserStatus } from '@/lib/domain/user-status';

import { listActionCandidates } from './action-candidates';
import {
  getCooldownActionKeys,
  getDeclinedActionKeys,
  listPastLeadActions,
} from './action-history';
import { isActionStarted } from './action-log';
import { rankDomains, rotateDomains } from './domain-ranking';

export const MAX_ACTION_COUNT = 3;

export interface RankingOptions {
  /** 1 for the free tier, `MAX_ACTION_COUNT` for Pro. */
  actionCount: number;
  /** Also replace this week's allowed actions that the user has not started. */
  shouldRerank: boolean;
}

function orderDomains(user: UserStatus, actionCount: number): Domain[] {
  const ranking = rankDomains(user.evaluation);
  if (actionCount > 1) return ranking.map(({ domain }) => domain);
  const pastLeadDomains = listPastLeadActions(user).map(({ domains }) => domains[0]);
  return rotateDomains(
    ranking,
    pastLeadDomains,
    findFallRisk(user.safety, user.evaluation.inputs) !== null,
  );
}

/** Returns the keys of the actions to show this week, by rank, each from a different domain. */
export function rankActions(
  user: UserStatus,
  { actionCount, shouldRerank }: RankingOptions,
): string[] {
  const { isPaused } = user.safety;
  const slotCount = isPaused ? Math.max(1, actionCount - 1) : actionCount;
  const keysByDomain = new Map<Domain, string>();
  const hasSlot = (domain: Domain): boolean =>
    keysByDomain.size < slotCount && !keysByDomain.has(domain);

  const keptActions = user.records.weeklyActions
    .filter((action) => action.weekStart === user.weekStart && action.state !== 'declined')
    .filter((action) => action.actionKey !== DOCTOR_ACTION_KEY)
    .filter((action) => !shouldRerank || isActionStarted(action) || action.isUserSelected)
    // A completed action holds its slot, so that a new limitation does not unlock another.
    .filter(
      (action) =>
        (action.state === 'done' && !isPaused) ||
        isActionAllowed(getAction(action.actionKey), user.eligibility),
    );
  const selectedActions = keptActions.filter(({ isUserSelected }) => isUserSelected);
  for (const { actionKey } of [...selectedActions, ...keptActions]) {
    const domain = getActionDomain(actionKey);
    if (hasSlot(domain)) keysByDomain.set(domain, actionKey);
  }

  const domains = orderDomains(user, actionCount);
  const fillSlots = (excludedKeys: ReadonlySet<string>): void => {
    for (const domain of domains) {
      const [action] = hasSlot(domain) ? listActionCandidates(domain, user, excludedKeys) : [];
      if (action) keysByDomain.set(domain, action.key);
    }
  };
  const declinedKeys = getDeclinedActionKeys(user);
  fillSlots(new Set([...declinedKeys, ...getCooldownActionKeys(user)]));
  if (keysByDomain.size === 0) fillSlots(declinedKeys);

  const displayOrder = new Set([
    ...selectedActions.map(({ actionKey }) => getActionDomain(actionKey)),
    ...domains,
  ]);
  const actionKeys = [...displayOrder].flatMap((domain) => keysByDomain.get(domain) ?? []);
  return isPaused ? [DOCTOR_ACTION_KEY, ...actionKeys] : actionKeys;
}
