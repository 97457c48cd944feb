// The two WebViews that Expo can put a DOM component in, with how each hands a page its first props.
import { useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';

export const webView = {
  injectJavaScript: jest.fn(),
  raiseKeyboard: jest.fn(async () => {}),
  resetTextZoom: jest.fn(async () => {}),
};

const libraryOf = (methods, readFirstProps) => ({
  WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: webView.injectJavaScript, reload() {}, ...methods }));
    return <View testID="web view" readFirstProps={readFirstProps} {...props} />;
  },
});

export const community = libraryOf({ requestFocus: webView.raiseKeyboard }, (json) => {
  if (Platform.OS === 'android') throw new Error('The page starts before its props are there');
  return new Function(`return \`${json}\`;`)();
});

export const expos = libraryOf({}, (json) => json);

export const WebViewControls = { showKeyboard: webView.raiseKeyboard, resetTextZoom: webView.resetTextZoom };

export const firstPropsOf = ({ props }) =>
  JSON.parse(props.readFirstProps(JSON.stringify(props.injectedJavaScriptObject))).initialProps;
