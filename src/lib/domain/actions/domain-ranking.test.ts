import { scoreDomains } from '@/lib/domain/scoring/domain-scores';
import { buildGoal } from '@test/builders';

import { rankDomains, rotateDomains } from './domain-ranking';

function rankScores(scores, status) {
  return rankDomains({
    domains: { ...scoreDomains({}), ...scores },
    trajectories: [{ goal: buildGoal(), projection: status && { headline: { status } } }],
  });
}

it.each([
  ['Strong', 3300],
  ['OnTrack', 6600],
  ['AtRisk', 9900],
  [null, 6600],
])('multiplies weight and gap by the risk of status %s', (status, benefit) => {
  expect(rankScores({ strength: 40, balance: 80 }, status)[0]).toEqual({
    domain: 'strength',
    benefit,
  });
});

it('ranks a domain without data as if it scored 50', () => {
  expect(rankScores({ strength: 90 }, 'Strong')[0]).toEqual({ domain: 'balance', benefit: 2250 });
});

it('breaks a tie with the lower score', () => {
  expect(rankScores({ mind: 20 }, null)[2].domain).toBe('mind');
});

describe('rotateDomains', () => {
  const RANKING = [
    { domain: 'strength', benefit: 90 },
    { domain: 'walking', benefit: 60 },
    { domain: 'balance', benefit: 30 },
    { domain: 'mind', benefit: 0 },
  ];

  it.each([
    [['strength', 'strength'], 'strength'],
    [['strength', 'strength', 'strength'], 'walking'],
    [['strength', 'strength', 'strength', 'walking'], 'balance'],
    [['strength', 'strength', 'strength', 'walking', 'balance'], 'strength'],
  ])('follows %j with %s', (pastLeadDomains, expected) => {
    expect(rotateDomains(RANKING, pastLeadDomains, false)[0]).toBe(expected);
  });

  it('promotes balance for a user at risk of falls', () => {
    expect(rotateDomains(RANKING, ['strength', 'strength', 'strength'], true)[0]).toBe('balance');
  });
});
