// The whole app from the phone's own entry, on its real device services.
import { checkFace, publishToWidgets, scheduledNotifications, secrets } from './native/index.js';

import { screen } from '@testing-library/react-native/pure.js';
import { BackHandler, Platform } from 'react-native';

import { fillVault } from '../../dev/samples/index.js';
import { features } from '../../mobile-app/app/features.js';
import { TabNavigator } from '../../mobile-app/app/navigators/TabNavigator.jsx';
import { createTranslator } from '../../mobile-app/i18n/index.js';
import { clock } from '../../mobile-app/services/device/clock.js';
import { moveAppTo } from './appStates.js';
import * as app from './runningApp.jsx';
import { PARAMS } from './screenParams.js';
import { WAYS_TO_SHEETS } from './waysToSheets.js';

const NOW = new Date('2027-03-10T09:30');
const isAndroid = Platform.OS === 'android';
const { t } = createTranslator();

const TABS = Object.fromEntries(features.flatMap(({ tab }) => (tab ? [[tab.name, tab.getScreen]] : [])));
const PUSHED = Object.assign({}, ...features.map(({ screens }) => screens));

const loggedErrors = jest.spyOn(console, 'error');
// Libraries warn that their views have no native handles.
jest.spyOn(console, 'warn').mockImplementation(() => {});

async function expectToReach(isThere) {
  await app.settle(() => loggedErrors.mock.calls.length > 0 || isThere(), isThere);
  expect([...app.faultsOnScreen(), ...loggedErrors.mock.calls.splice(0).map(String)]).toEqual([]);
}

const expectWords = (key, values) => expectToReach(() => app.shows(t(key, values)));

let navigation;

async function reachTabs() {
  await app.settle(() => app.propsOf(TabNavigator));
  ({ navigation } = app.propsOf(TabNavigator));
}

async function open(name) {
  const [tabsRoute] = navigation.getState().routes;
  if (TABS[name]) navigation.popTo('Tabs', { screen: name });
  else navigation.reset({ index: 1, routes: [tabsRoute, { name, params: await PARAMS[name]?.() }] });
  await expectToReach(() => app.propsOf((TABS[name] ?? PUSHED[name])()));
}

async function openSheet([name, ...presses]) {
  await open(name);
  let beneath;
  for (const control of presses) {
    await app.settle();
    beneath = app.topSheet()?.name;
    await app.press(control);
  }
  await expectToReach(() => ![undefined, beneath].includes(app.topSheet()?.name));
}

/** One at a time, with Android's back button or VoiceOver's escape. */
async function closeSheets() {
  for (let sheet = app.topSheet(); sheet; sheet = app.topSheet()) {
    (isAndroid ? app.pressBackButton : sheet.escape)();
    await expectToReach(() => app.topSheet()?.name !== sheet.name);
  }
}

beforeAll(() => jest.spyOn(clock, 'now').mockReturnValue(NOW) && app.launch());

afterAll(() => screen.unmount());

describe('on a new phone', () => {
  test('onboarding leads to the tabs, and turns the lock on', async () => {
    await expectWords('onboarding.title');
    await app.press(t('onboarding.start'));
    await expectWords('onboarding.lock.title');
    await app.press(t('onboarding.lock.turnOn'));
    await reachTabs();
  });

  test.each(Object.keys(TABS))('the %s tab opens', open);
});

describe('launched again, with a week in the vault', () => {
  beforeAll(async () => {
    const closedVault = app.vault();
    screen.unmount();
    await fillVault(closedVault, 'week', { now: NOW });
  });

  test('the lock holds until the phone knows the person', async () => {
    checkFace.mockResolvedValueOnce({ error: 'authentication_failed' });
    await app.launch();
    await expectWords('lock.failed', { count: 4 });
    expect(app.propsOf(TabNavigator)).toBeUndefined();
    await app.press(t('lock.unlock'));
    await reachTabs();
  });

  test('leaving locks it, and the back button then leaves the screens behind the lock alone', async () => {
    const leaveApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await open('Settings');
    checkFace.mockResolvedValueOnce({ error: 'user_cancel' });
    ['background', 'active'].forEach(moveAppTo);
    await expectWords('lock.locked');
    expect(app.controls().map(({ name }) => name)).toEqual([t('lock.unlock')]);
    app.pressBackButton();
    expect([navigation.getState().index, leaveApp.mock.calls.length]).toEqual([1, Number(isAndroid)]);
    await app.press(t('lock.unlock'));
    await expectWords('lock.switch');
  });

  describe('with the keyboard up', () => {
    beforeAll(app.raiseKeyboard);
    afterEach(closeSheets);

    test.each(Object.keys(PUSHED))('%s opens, and goes back', async (name) => {
      await open(name);
      await (isAndroid ? app.pressBackButton() : app.press(t('common.back')));
      await expectToReach(() => navigation.getState().index === 0);
    });

    test.each(Object.keys(TABS))('the %s tab opens', open);

    test('a long job’s sheet outlasts the back button, until it is cancelled', async () => {
      await openSheet(['PdfViewer', 'Share', t('pdfs.share.copy')]);
      app.pressBackButton();
      await app.press(t('common.cancel'));
      await expectToReach(() => !app.topSheet());
      expect(navigation.getState().index).toBe(1);
    });

    test('the drawer opens', async () => {
      await open('Planner');
      await app.press(t('common.openMenu'));
      await expectWords('common.tagline');
      await (isAndroid ? app.pressBackButton() : app.press(t('common.closeMenu')));
      await expectToReach(() => !app.shows(t('common.tagline')));
    });

    test.each(WAYS_TO_SHEETS.map((way) => [way.join(' › '), way]))(
      'the sheet at %s opens and closes',
      async (_, way) => {
        await openSheet(way);
        const { index } = navigation.getState();
        await closeSheets();
        expect(navigation.getState().index).toBe(index);
      },
    );
  });

  test('reminders and the widgets’ snapshot reach the native side', async () => {
    await app.settle(() => scheduledNotifications.size > 0);
    expect(publishToWidgets).toHaveBeenLastCalledWith(expect.any(String), expect.any(String));
  });
});

test('a phone whose key store was emptied says so, and asks before it starts over', async () => {
  screen.unmount();
  secrets.clear();
  await app.launch();
  await expectWords('onboarding.lostKey.title');
  await app.press(t('onboarding.lostKey.fresh'));
  await app.press(t('onboarding.lostKey.confirm'));
  await expectWords('onboarding.lock.title');
});
