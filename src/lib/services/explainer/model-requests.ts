import {
  formatModelPrompt,
  MODEL_INSTRUCTIONS,
  type ModelInput,
} from '@/lib/domain/coach/model-prompt';
import { isValidModelReply } from '@/lib/domain/coach/model-reply';
import { applyTimeout } from '@/lib/services/timeout';

import type { ExplainerService } from './explainer-service';

const MODEL_TIMEOUT_MS = 10_000;

export function isModelAvailable(explainer: ExplainerService): boolean {
  try {
    return explainer.isAvailable();
  } catch {
    return false;
  }
}

/** Resolves to null when the model is unavailable, rejects, times out or gives an invalid reply. */
export async function generateValidReply(
  explainer: ExplainerService,
  input: ModelInput,
): Promise<string | null> {
  if (!isModelAvailable(explainer)) return null;
  try {
    const request = { instructions: MODEL_INSTRUCTIONS, prompt: formatModelPrompt(input) };
    const replyText = (
      await applyTimeout(explainer.generateText(request), MODEL_TIMEOUT_MS)
    ).trim();
    return isValidModelReply(replyText, input.facts) ? replyText : null;
  } catch {
    return null;
  }
}
