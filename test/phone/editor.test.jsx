// The editor on Expo's real DOM bridge. Only the WebView is replaced: these tests speak for its page.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { RichTextEditor } from '../../mobile-app/components/editor/RichTextEditor.jsx';
import { DeviceProvider } from '../../mobile-app/context/DeviceProvider.jsx';
import { DialogsProvider } from '../../mobile-app/context/DialogsProvider.jsx';
import { LookProvider } from '../../mobile-app/context/LookProvider.jsx';
import { PreferencesProvider } from '../../mobile-app/context/PreferencesProvider.jsx';
import { PresenceProvider } from '../../mobile-app/context/PresenceProvider.jsx';
import { createTranslator } from '../../mobile-app/i18n/index.js';
import { WebViewHost } from '../../mobile-app/services/device/WebViewHost.jsx';
import { docFromText } from '../../mobile-app/utils/richText/index.js';
import { firstPropsOf, webView } from './native/webView.jsx';

// Under Jest no bundler serves the page.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'http://localhost/' }),
}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => true }));
jest.mock('react-native-webview', () => jest.requireActual('./native/webView.jsx').community);
jest.mock('@expo/dom-webview', () => jest.requireActual('./native/webView.jsx').expos);
jest.mock('expo', () => ({ requireNativeModule: () => jest.requireActual('./native/webView.jsx').WebViewControls }));

const never = () => () => {};
const device = {
  WebViewHost,
  textScale: { subscribe: never, current: () => 2 },
  preferences: { load: async () => ({}) },
};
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
  webView.injectJavaScript.mockImplementation((script) =>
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

  page.post = (type, data) =>
    act(async () =>
      screen.getByTestId('web view').props.onMessage({ nativeEvent: { data: JSON.stringify({ type, data }) } }),
    );
  page.call = async (actionId, ...args) => {
    await page.post('$$native_action', { uid: actionId, actionId, args });
    return page.messages.findLast(({ data }) => data.uid === actionId).data.result;
  };
  page.start = async () => {
    await page.post('$$register_dom_imperative_handle_props', ['run']);
    const doc = await page.call('loadDoc');
    await page.call('onStart');
    return doc;
  };
  page.type = (text) =>
    page.call('onReport', { patch: { path: [], start: 1, count: 1, nodes: docFromText(text).content } });
  return { editor, page, renderAgain: (presence) => screen.rerender(element(presence)) };
}

test('its page starts with the theme, the text size and any title, and never with the text', async () => {
  const linkTitles = { a: 'A 6" nail, `code`, ${sum}, C:\\new\nand 京都 🌿', b: null };
  const { page } = await openEditor({ wikilinks: { titles: linkTitles } });
  const { props, names } = firstPropsOf(screen.getByTestId('web view'));
  expect(props).toMatchObject({ scheme: 'light', textScale: 2, linkTitles });
  await page.post('$$dom_ready');
  expect(page.messages.at(-1).data).toEqual({ props, names });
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
  const killed = screen.getByTestId('web view');
  act(() => killed.props[Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']());
  // Android's cannot be used again.
  expect(screen.getByTestId('web view') === killed).toBe(Platform.OS === 'ios');
  expect(await page.start()).toEqual(docFromText('first\nquotes " \\ </script> \u2028 and 京都'));
  fireEvent.press(screen.getByRole('button', { name: 'Bold' }));
  expect(page.commands[0]).toMatchObject({ name: 'format' });
});

test('on Android it leaves scrolling to the screen, and the text size to the theme', async () => {
  await openEditor();
  const { injectedJavaScript, nestedScrollEnabled, onMessage } = screen.getByTestId('web view').props;
  const ReactNativeWebView = { postMessage: (data) => onMessage({ nativeEvent: { data } }) };
  const window = { ReactNativeWebView, addEventListener() {} };
  new Function('window', 'document', 'ReactNativeWebView', injectedJavaScript)(
    window,
    { readyState: 'loading' },
    ReactNativeWebView,
  );
  expect([nestedScrollEnabled, webView.resetTextZoom.mock.calls.length]).toEqual(
    Platform.select({ ios: [undefined, 0], android: [false, 1] }),
  );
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
  expect(webView.raiseKeyboard).toHaveBeenCalled();
});
