import { requireNativeModule } from 'expo';
import { useEffect, useImperativeHandle, useReducer, useRef } from 'react';
import { findNodeHandle, Platform, StyleSheet, View } from 'react-native';

const growing = (minHeight) => ({ matchContents: true, containerStyle: { flex: 0, width: '100%', minHeight } });

/** Expo never empties a ref that it has filled, so each WebView gets its own, and the caller's leads to that. */
function usePageRef(ref, extras) {
  const page = useRef(null);
  useImperativeHandle(ref, () => new Proxy({}, { get: (_, name) => extras?.[name] ?? page.current?.[name] }));
  return page;
}

// Unlike Expo's own WebView, this one raises the keyboard without a tap, and lets a page start a worker.
const ON_IOS = {
  useExpoDOMWebView: false,
  contentInsetAdjustmentBehavior: 'never',
  allowsLinkPreview: false,
  bounces: false,
  cacheEnabled: false,
};
const TEXT_ON_IOS = { keyboardDisplayRequiresUserAction: false, hideKeyboardAccessoryView: true, scrollEnabled: false };

const asEscape = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/**
 * react-native-webview pastes the JSON of the first props between backticks. A quote in a title would
 * leave the page blank, and `${…}` would run. Escaped once more, each string arrives as it was.
 */
function escapedForTemplate(value) {
  if (typeof value === 'string') return value.replace(/["\\`$]|[^ -\uffff]/g, asEscape);
  if (Array.isArray(value)) return value.map(escapedForTemplate);
  if (value && typeof value === 'object') return Object.fromEntries(escapedForTemplate(Object.entries(value)));
  return value;
}

function IosHost({ ref, page: Page, growsWithText, ...props }) {
  const page = usePageRef(ref);
  const [hasMounted, noteMounted] = useReducer(() => true, false);
  useEffect(noteMounted, [noteMounted]);
  const dom = { ...ON_IOS, ...(growsWithText && { ...growing(props.minHeight), ...TEXT_ON_IOS }) };
  return <Page ref={page} dom={dom} {...(hasMounted ? props : escapedForTemplate(props))} />;
}

// Expo's own WebView, since in react-native-webview's a page starts before its props are there, and stays blank.
function AndroidWebView({ ref, page: Page, growsWithText, onDeath, ...props }) {
  const frame = useRef(null);
  function control(name) {
    if (!frame.current) return;
    // It rejects for a view that has just gone.
    requireNativeModule('WebViewControls')
      [name](findNodeHandle(frame.current))
      .catch(() => {});
  }
  const page = usePageRef(ref, { requestFocus: () => control('showKeyboard') });

  const dom = {
    ...(growsWithText && growing(props.minHeight)),
    nestedScrollEnabled: !growsWithText,
    onRenderProcessGone: onDeath,
    injectedJavaScript: `ReactNativeWebView.postMessage('{"type":"loaded"}');`,
    // The theme has already applied the system's text size, and a PDF's text must stay over its picture.
    onMessage: () => control('resetTextZoom'),
  };
  return (
    <View ref={frame} collapsable={false} style={!growsWithText && styles.fill}>
      <Page ref={page} dom={dom} {...props} />
    </View>
  );
}

// A WebView whose process has died cannot be reloaded there, only replaced.
function AndroidHost(props) {
  const [deaths, noteDeath] = useReducer((count) => count + 1, 0);
  return <AndroidWebView key={deaths} onDeath={noteDeath} {...props} />;
}

/**
 * Runs a DOM component in the WebView that suits the platform. A browser needs none: see `InWebView`.
 * Its ref has the page's own methods once that has started, and `requestFocus()`.
 * @callback WebViewHost A component.
 * @param {{ page: Function, growsWithText?: boolean, minHeight?: number }} props All but the first two go to the page.
 */
export const WebViewHost = Platform.select({ ios: IosHost, android: AndroidHost });

const styles = StyleSheet.create({ fill: { flex: 1 } });
