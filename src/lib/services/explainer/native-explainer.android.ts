import type { ExplainerService } from './explainer-service';

/** Android has no model, because its model library, ML Kit, uploads usage metrics. */
export const nativeExplainer: ExplainerService = {
  isAvailable: () => false,
  generateText: () => Promise.reject(new Error('generateText requires isAvailable() to be true')),
};
