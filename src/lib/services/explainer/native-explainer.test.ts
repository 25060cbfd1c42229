import { AppleFoundationModels } from '@react-native-ai/apple';

import { nativeExplainer as androidExplainer } from './native-explainer.android';
import { nativeExplainer as iosExplainer } from './native-explainer.ios';

jest.mock('@react-native-ai/apple', () => ({
  AppleFoundationModels: { isAvailable: jest.fn(), generateText: jest.fn(async () => []) },
}));

const model = jest.mocked(AppleFoundationModels);
const REQUEST = { instructions: 'Be brief.', prompt: 'Why?' };

describe('the iOS explainer', () => {
  it.each([true, false])('reports the system availability %s', (isAvailable) => {
    model.isAvailable.mockReturnValueOnce(isAvailable);

    expect(iosExplainer.isAvailable()).toBe(isAvailable);
  });

  it('sends the instructions as the system message and the prompt last', async () => {
    await iosExplainer.generateText(REQUEST);

    expect(model.generateText).toHaveBeenLastCalledWith(
      [
        { role: 'system', content: 'Be brief.' },
        { role: 'user', content: 'Why?' },
      ],
      { maxTokens: 220 },
    );
  });

  it('joins the text parts of the reply', async () => {
    model.generateText.mockResolvedValueOnce([
      { type: 'text', text: 'Well ' },
      { type: 'tool-call', toolName: 'search', input: '{}' },
      { type: 'text', text: 'done.' },
    ]);

    await expect(iosExplainer.generateText(REQUEST)).resolves.toBe('Well done.');
  });
});

describe('the Android explainer', () => {
  it('is unavailable', () => {
    expect(androidExplainer.isAvailable()).toBe(false);
  });
});
