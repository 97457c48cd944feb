import { useDevice } from '../../context/DeviceProvider.jsx';

/**
 * Draws a `'use dom'` component with the other props: in a WebView on a phone, and in place in a browser.
 * The WebView fills its parent, unless it `growsWithText` inside a native scroll view.
 */
export function InWebView({ page: Page, growsWithText, ...props }) {
  const { WebViewHost } = useDevice();
  return WebViewHost ? <WebViewHost page={Page} growsWithText={growsWithText} {...props} /> : <Page {...props} />;
}
