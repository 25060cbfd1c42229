import { AppleFoundationModels } from '@react-native-ai/apple';

import type { ExplainerService } from './explainer-service';

const MAX_REPLY_TOKEN_COUNT = 220;

export const nativeExplainer: ExplainerService = {
  isAvailable: () => AppleFoundationModels.isAvailable(),
  async generateText({ instructions, prompt }) {
    const parts = await AppleFoundationModels.generateText(
      [
        { role: 'system', content: instructions },
        { role: 'user', content: prompt },
      ],
      { maxTokens: MAX_REPLY_TOKEN_COUNT },
    );
    return parts.flatMap((part) => (part.type === 'text' ? part.text : [])).join('');
  },
};
