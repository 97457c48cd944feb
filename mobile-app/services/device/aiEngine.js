import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { AppError } from '../../utils/errors.js';
import { pause } from '../../utils/pause.js';

const MESSAGES = {
  PREPARING: 'ai.errors.preparing',
  BUSY: 'ai.errors.busy',
  OVERUSED: 'ai.errors.busy',
  CUT_SHORT: 'ai.errors.cutShort',
};

// Low enough to keep to a person's text, but not so low that asking again gives the same answer.
const TEMPERATURE = 0.4;

// Android turns away prompts that follow each other closely, as a long note's pieces do.
const WAITS_WHEN_BUSY_MS = [1000, 2000, 4000];

// Imported late, since the import itself throws wherever Apple's module is absent.
const appleModel = async () => (await import('@react-native-ai/apple')).AppleFoundationModels;

const model = Platform.select({
  ios: {
    available: async () => (await appleModel()).isAvailable(),
    async run(prompt) {
      // Without topP, the library always takes the likeliest word.
      const sampling = { temperature: TEMPERATURE, topP: 0.9 };
      const parts = await (await appleModel()).generateText([{ role: 'user', content: prompt }], sampling);
      return parts.map(({ text = '' }) => text).join('');
    },
  },
  android: {
    mostAnswerTokens: 256,
    available: async () => requireNativeModule('GeminiNano').isSupported(),
    run: async (prompt) => requireNativeModule('GeminiNano').generate(prompt, TEMPERATURE),
  },
});

async function runPatiently(prompt, [wait, ...laterWaits]) {
  try {
    return await model.run(prompt);
  } catch (cause) {
    if (cause.code !== 'BUSY' || !wait) throw new AppError(MESSAGES[cause.code] ?? 'ai.errors.noAnswer', {}, { cause });
    await pause(wait);
    return runPatiently(prompt, laterWaits);
  }
}

/**
 * The phone's own language model. No prompt leaves the phone, and there is no fallback.
 * @typedef {object} AiEngine
 * @property {() => Promise<boolean>} available
 * @property {(prompt: string) => Promise<string>} run
 * @property {number} [mostAnswerTokens] Where the model writes far less than it reads. A longer answer fails.
 */
export const aiEngine = {
  available: () => model.available().catch(() => false),
  run: (prompt) => runPatiently(prompt, WAITS_WHEN_BUSY_MS),
  mostAnswerTokens: model.mostAnswerTokens,
};
