import { Platform } from 'react-native';

import { aiEngine } from '../../../mobile-app/services/device/aiEngine.js';

const mockModel = { check: jest.fn(), answer: jest.fn() };

jest.mock('expo', () => ({
  requireNativeModule: () => ({ isSupported: mockModel.check, generate: mockModel.answer }),
}));
jest.mock('../../../mobile-app/utils/pause.js', () => ({ pause: async () => {} }));
jest.mock('@react-native-ai/apple', () => ({
  AppleFoundationModels: {
    isAvailable: mockModel.check,
    generateText: async ([{ content }]) => [{ type: 'text', text: await mockModel.answer(content) }],
  },
}));

it('gives the model’s answer', async () => {
  mockModel.answer.mockImplementation(async (prompt) => `About ${prompt}`);
  expect(await aiEngine.run('today')).toBe('About today');
});

it('is unavailable where asking throws', async () => {
  mockModel.check.mockImplementation(() => {
    throw new Error('no such module');
  });
  expect(await aiEngine.available()).toBe(false);
});

it('puts the model’s failures into words', async () => {
  const [code, messageKey] = Platform.select({
    ios: ['AppleLLM', 'ai.errors.noAnswer'],
    android: ['PREPARING', 'ai.errors.preparing'],
  });
  mockModel.answer.mockRejectedValue(Object.assign(new Error(), { code }));
  await expect(aiEngine.run('today')).rejects.toMatchObject({ messageKey });
});

describe('a busy model', () => {
  const failure = (code) => Object.assign(new Error(), { code });
  beforeEach(() => mockModel.answer.mockReset());

  it('is asked again', async () => {
    mockModel.answer.mockRejectedValueOnce(failure('BUSY')).mockResolvedValue('At last');
    expect(await aiEngine.run('today')).toBe('At last');
  });

  it.each([
    ['BUSY', 4],
    ['OVERUSED', 1],
  ])('that keeps answering %s is left alone after %i tries', async (code, tries) => {
    mockModel.answer.mockRejectedValue(failure(code));
    await expect(aiEngine.run('today')).rejects.toMatchObject({ messageKey: 'ai.errors.busy' });
    expect(mockModel.answer).toHaveBeenCalledTimes(tries);
  });
});
