// The editor on Expo's real DOM bridge. Only the WebView is replaced: these tests speak for its page.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { RichTextEditor } from '../../mobile-app/components/editor/RichTextEditor.jsx';
import { DeviceProvider } from '../../mobile-app/context/DeviceProvider.jsx';
import { DialogsProvider } from '../../mobile-app/context/DialogsProvider.jsx';
import { LookProvider } from '../../mobile-app/context/LookProvider.jsx';
import { PreferencesProvider } from '../../mobile-app/context/PreferencesProvider.jsx';
import { PresenceProvider } from '../../mobile-app/context/PresenceProvider.jsx';
import { createTranslator } from '../../mobile-app/i18n/index.js';
import { docFromText } from '../../mobile-app/utils/richText/index.js';

const mockWebView = { injectJavaScript: jest.fn(), requestFocus: jest.fn() };

// Under Jest no bundler serves the page.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'http://localhost/' }),
}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => true }));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockWebView);
      return <View testID="web view" {...props} />;
    },
  };
});

const never = () => () => {};
const device = { textScale: { subscribe: never, current: () => 2 }, preferences: { load: async () => ({}) } };
const i18n = createTranslator();

const Providers = ({ children }) => (
  <I18nextProvider i18n={i18n}>
    <DeviceProvider device={device}>
      <PreferencesProvider>
        <LookProvider>
          <DialogsProvider>
            <SafeAreaInsetsContext value={{ bottom: 34 }}>{children}</SafeAreaInsetsContext>
          </DialogsProvider>
        </LookProvider>
      </PreferencesProvider>
    </DeviceProvider>
  </I18nextProvider>
);

async function openEditor(props) {
  const editor = createRef();
  const page = { commands: [], messages: [] };
  const window = {
    _domRefProxy: { run: (command) => page.commands.push(command) },
    dispatchEvent: ({ detail }) => page.messages.push(detail),
  };
  function CustomEvent(_, { detail }) {
    this.detail = detail;
  }
  mockWebView.injectJavaScript.mockImplementation((script) =>
    new Function('window', 'CustomEvent', script)(window, CustomEvent),
  );

  const element = ({ onScreen = true } = {}) => (
    <PresenceProvider onScreen={onScreen}>
      <RichTextEditor
        ref={editor}
        label="Text"
        initialDoc={docFromText('first\nsecond')}
        placeholderLabels={{ date: 'Date' }}
        wikilinks={{ titles: { a: 'Kyoto', b: null } }}
        {...props}
      />
    </PresenceProvider>
  );
  render(element(), { wrapper: Providers });
  await screen.findByTestId('web view', {}, { timeout: 60_000 });

  const post = (type, data) =>
    act(async () =>
      screen.getByTestId('web view').props.onMessage({ nativeEvent: { data: JSON.stringify({ type, data }) } }),
    );
  page.call = async (actionId, ...args) => {
    await post('$$native_action', { uid: actionId, actionId, args });
    return page.messages.findLast(({ data }) => data.uid === actionId).data.result;
  };
  page.start = async () => {
    await post('$$register_dom_imperative_handle_props', ['run']);
    const doc = await page.call('loadDoc');
    await page.call('onStart');
    return doc;
  };
  page.type = (text) =>
    page.call('onReport', { patch: { path: [], start: 1, count: 1, nodes: docFromText(text).content } });
  return { editor, page, renderAgain: (presence) => screen.rerender(element(presence)) };
}

test('its props survive JSON, carry the theme and text size, and never hold the text', async () => {
  await openEditor();
  const { props, names } = screen.getByTestId('web view').props.injectedJavaScriptObject.initialProps;
  expect(JSON.parse(JSON.stringify(props))).toStrictEqual(props);
  expect(props).toMatchObject({ scheme: 'light', textScale: 2, linkTitles: { a: 'Kyoto', b: null } });
  expect(JSON.stringify(props)).not.toContain('second');
  expect(names).toEqual(['loadDoc', 'onStart', 'onReport']);
});

test('opening changes nothing, and typing or rendering sends no props again', async () => {
  const onChange = jest.fn();
  const { page, renderAgain } = await openEditor({ onChange });
  await page.start();
  expect(onChange).not.toHaveBeenCalled();
  page.messages.length = 0;
  await page.type('second thoughts');
  renderAgain();
  expect(onChange.mock.calls).toEqual([[docFromText('first\nsecond thoughts')]]);
  expect(page.messages.filter(({ type }) => type === '$$props')).toEqual([]);
});

test('a WebView that was killed starts again from the newest text', async () => {
  const { page } = await openEditor();
  await page.start();
  await page.type('quotes " \\ </script> \u2028 and 京都');
  expect(await page.start()).toEqual(docFromText('first\nquotes " \\ </script> \u2028 and 京都'));
});

test('a flush waits for the keystrokes that are still on their way', async () => {
  const { editor, page } = await openEditor();
  await page.start();
  const flushed = editor.current.flush();
  await page.type('last words');
  await page.call('onReport', { answer: { id: page.commands.at(-1).id, value: null } });
  expect(await flushed).toEqual(docFromText('first\nlast words'));
});

test('it gives up the keyboard when it goes off screen, as behind the lock', async () => {
  const { page, renderAgain } = await openEditor();
  await page.start();
  await page.call('onReport', { status: { isFocused: true, active: [], possible: [], linkQuery: null } });
  renderAgain({ onScreen: false });
  expect(page.commands).toMatchObject([{ name: 'blur' }]);
});

test('the focus and the toolbar wait for the page, and then reach it in order', async () => {
  const { page } = await openEditor({ autoFocus: true });
  fireEvent.press(screen.getByRole('button', { name: 'Bold' }));
  expect(page.commands).toEqual([]);
  await page.start();
  expect(page.commands).toMatchObject([{ name: 'focus' }, { name: 'format', value: 'bold' }, { name: 'focus' }]);
  expect(mockWebView.requestFocus).toHaveBeenCalled();
});
