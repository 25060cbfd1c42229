import { DOMAIN_DEFINITIONS } from '@/lib/content/domains';
import { METRIC_LABELS } from '@/lib/content/labels';
import type { Domain } from '@/lib/content/taxonomy';
import { findBenefitingGoalId } from '@/lib/domain/actions/domain-ranking';
import { getGoalTitle } from '@/lib/domain/goals/goal-rules';
import { isBelowAbsoluteThreshold } from '@/lib/domain/scoring/score-measurement';

import type { CoachContext } from './coach-types';
import { joinParagraphs } from './message-text';
import type { ModelInput } from './model-prompt';
import { compareInput, quoteInput } from './result-text';

const MIDDLE_SCORE_RANGE = { min: 40, max: 60 };
/** The smallest difference between two input scores that the explanation mentions. */
const MIN_INPUT_SCORE_GAP = 10;

function describeScore(score: number): string {
  if (score > MIDDLE_SCORE_RANGE.max)
    return `About 50 is average at your age, so ${score} is a result to be pleased with.`;
  return score >= MIDDLE_SCORE_RANGE.min
    ? `A score of ${score} is about average at your age, and a good base to build on.`
    : `About 50 is average at your age, so ${score} leaves room to grow.`;
}

/** Names the input that limits the score, if one does. */
function describeLimitingInput(
  domain: Domain,
  { evaluation, records }: CoachContext,
): string | null {
  const inputs = DOMAIN_DEFINITIONS[domain].inputs
    .flatMap(({ metric }) => {
      const input = evaluation.inputs[metric];
      return input ? { ...input, metric, label: METRIC_LABELS[metric].toLowerCase() } : [];
    })
    .sort((a, b) => a.score - b.score);
  const [lowest] = inputs;
  const highest = inputs.at(-1);
  if (!lowest || !highest) return null;
  if (isBelowAbsoluteThreshold(lowest.metric, lowest.value, records.profile.sex))
    return `Your result for ${lowest.label} is under the level we look for at any age, which holds the score down.`;
  return highest.score - lowest.score >= MIN_INPUT_SCORE_GAP
    ? `Your result for ${highest.label} lifts it, while the one for ${lowest.label} has more room to grow.`
    : null;
}

function describeLinkedGoal(domain: Domain, { evaluation, records }: CoachContext): string | null {
  const goalId = findBenefitingGoalId(domain, evaluation.trajectories);
  const goal = records.goals.find(({ id }) => id === goalId);
  return goal?.linkedDomains.includes(domain)
    ? `The score counts toward your goal “${getGoalTitle(goal, records.profile.units)}.”`
    : null;
}

interface DomainExplanation {
  templateText: string;
  modelInput: ModelInput;
}

/** Explains the score of `domain` in plain words. Returns null when it has no score. */
export function explainDomain(domain: Domain, context: CoachContext): DomainExplanation | null {
  const score = context.evaluation.domains[domain];
  if (score === null) return null;
  const { description, inputs } = DOMAIN_DEFINITIONS[domain];
  const inputFacts = inputs.map(({ metric }) =>
    joinParagraphs([quoteInput(metric, context), compareInput(metric, context)]),
  );
  const templateText = joinParagraphs([
    describeScore(score),
    describeLimitingInput(domain, context),
    describeLinkedGoal(domain, context),
  ]);
  return {
    templateText,
    modelInput: {
      question: `What does my ${domain} score mean, in plain words?`,
      facts: [
        `Your ${domain} score is ${score} out of 100.`,
        description,
        ...inputFacts.filter(Boolean),
        templateText,
      ],
    },
  };
}
