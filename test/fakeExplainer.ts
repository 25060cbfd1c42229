import type {
  ExplainerRequest,
  ExplainerService,
} from '@/lib/services/explainer/explainer-service';
import { createPendingPromise, type ModalFake } from '@dev/fake-modes';

const MODES = ['unavailable', 'succeed', 'fail', 'hang'] as const;

export interface FakeExplainer extends ExplainerService, ModalFake<(typeof MODES)[number]> {
  /** The result of `generateText` in the "succeed" mode. */
  replyText: string;
  requests: ExplainerRequest[];
}

/** Starts in the "unavailable" mode, because most phones have no model. */
export function createFakeExplainer(): FakeExplainer {
  const fake: FakeExplainer = {
    modes: MODES,
    mode: 'unavailable',
    replyText: 'Your results are a starting point. Small, steady habits are what move them.',
    requests: [],
    isAvailable: () => fake.mode !== 'unavailable',
    generateText: (request) => {
      fake.requests.push(request);
      if (fake.mode === 'hang') return createPendingPromise();
      return fake.mode === 'succeed'
        ? Promise.resolve(fake.replyText)
        : Promise.reject(new Error(`generateText rejects in mode "${fake.mode}"`));
    },
  };
  return fake;
}
