import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { AppError } from '../../utils/errors.js';

const MESSAGES = { PREPARING: 'ai.errors.preparing', BUSY: 'ai.errors.busy', CUT_SHORT: 'ai.errors.cutShort' };

// Imported late, since the import itself throws wherever Apple's module is absent.
const appleModel = async () => (await import('@react-native-ai/apple')).AppleFoundationModels;

const model = Platform.select({
  ios: {
    available: async () => (await appleModel()).isAvailable(),
    async run(prompt) {
      const parts = await (await appleModel()).generateText([{ role: 'user', content: prompt }], {});
      return parts.map(({ text = '' }) => text).join('');
    },
  },
  android: {
    available: async () => requireNativeModule('GeminiNano').isSupported(),
    run: async (prompt) => requireNativeModule('GeminiNano').generate(prompt),
  },
});

/**
 * The phone's own language model. No prompt leaves the phone, and there is no fallback.
 * @typedef {{ available: () => Promise<boolean>, run: (prompt: string) => Promise<string> }} AiEngine
 */
export const aiEngine = {
  available: () => model.available().catch(() => false),
  run: (prompt) =>
    model.run(prompt).catch((cause) => {
      throw new AppError(MESSAGES[cause.code] ?? 'ai.errors.noAnswer', {}, { cause });
    }),
};
