import { requireOptionalNativeModule } from 'expo';
import { addEventListener, clearInitialURL } from 'expo-linking';

import { links } from '../../../mobile-app/services/device/links.js';
import { widgets } from '../../../mobile-app/services/device/widgets.js';

jest.mock('expo', () => {
  const modules = { HomeWidgets: { publish: jest.fn(), clear: jest.fn() } };
  return { requireOptionalNativeModule: (name) => modules[name] };
});
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  clearInitialURL: jest.fn(),
  getLinkingURL: () => 'morrowleaf://add',
}));

it('hands the native module a snapshot with its key, and takes them away again', async () => {
  const native = requireOptionalNativeModule('HomeWidgets');
  await widgets.publish('sealed', 'key');
  await widgets.clear();
  expect(native.publish).toHaveBeenCalledWith('sealed', 'key');
  expect(native.clear).toHaveBeenCalled();
});

it('hears the link that launched the app, then later ones, and has the system forget each', () => {
  const listener = jest.fn();
  links.onOpen(listener);
  addEventListener.mock.lastCall[1]({ url: 'morrowleaf://planner' });
  expect(listener.mock.calls).toEqual([['morrowleaf://add'], ['morrowleaf://planner']]);
  expect(clearInitialURL).toHaveBeenCalledTimes(2);
});
