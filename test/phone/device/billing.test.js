import { billing } from '../../../mobile-app/services/device/billing.js';

const mockStore = { price: jest.fn(), status: jest.fn(), purchase: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockStore }));

beforeEach(() => jest.resetAllMocks());

it('never reads a broken store as a refund', async () => {
  for (const method of Object.values(mockStore)) method.mockRejectedValue(new Error());
  expect(await billing.status()).toBe('failed');
  expect(await billing.purchasePremium()).toBe('failed');
  expect(await billing.price()).toBeNull();
});

it('has no price for a product that the store does not list', async () => {
  expect(await billing.price()).toBeNull();
});

it('lets a purchase under way answer a second tap and a check, and then asks the store again', async () => {
  mockStore.purchase.mockResolvedValue('owned');
  mockStore.status.mockResolvedValue('none');
  const answers = await Promise.all([billing.purchasePremium(), billing.purchasePremium(), billing.status()]);
  expect(answers).toEqual(['owned', 'owned', 'owned']);
  expect(mockStore.purchase.mock.calls).toEqual([['app.morrowleaf.premium']]);
  expect(await billing.status()).toBe('none');
});
