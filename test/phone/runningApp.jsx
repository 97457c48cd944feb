import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native/pure.js';
import { AppRegistry, StyleSheet } from 'react-native';
import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes.js';

import { Trouble } from '../../mobile-app/components/index.js';
import words from '../../mobile-app/i18n/en/common.json';
import { pause } from '../../mobile-app/utils/pause.js';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const PATIENCE_MS = 90_000;

/** The props of a component that is mounted now, or undefined. */
export const propsOf = (Component) => screen.UNSAFE_root.findAllByType(Component, { deep: false })[0]?.props;

/** The native views in sight. They are far quicker to walk than the components. */
function viewsIn(nodes = [screen.toJSON()].flat(), place = '') {
  return nodes.flatMap((node, index) => {
    if (!node?.type || node.props.inert) return [];
    const path = `${place}/${index}`;
    return [{ ...node, path }, ...viewsIn(node.children ?? [], path)];
  });
}

/** Renders what the phone's entry registers. */
export async function launch() {
  // React schedules its own work, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  await import('../../mobile-app/index.js');
  const App = register.mock.calls[0][1]();
  render(<App />);
}

/** Tells each new view its size, as the native side would. @returns {boolean} Whether there was any. */
function measure(views, measured) {
  const fresh = views.filter(({ props, path }) => (props.onLayout || props.onInsetsChange) && !measured.has(path));
  for (const { props, path } of fresh) {
    measured.add(path);
    props.onInsetsChange?.({ nativeEvent: { frame: FRAME, insets: INSETS } });
    props.onLayout?.({ nativeEvent: { layout: FRAME }, persist() {} });
  }
  return fresh.length > 0;
}

// No page runs in a WebView here, so a PDF's pictures never come and its ghost stays.
const canFinish = ({ queryKey: [feature, name] }) => feature !== 'pdfs' || !['cover', 'thumbnail'].includes(name);
const isLoading = (views) =>
  propsOf(QueryClientProvider)?.client.isFetching({ predicate: canFinish }) > 0 ||
  (views.some(({ props }) => props['aria-label'] === words.loading) &&
    !views.some(({ type }) => type === 'RNCWebView'));

/** Waits until `isThere()`, with everything laid out and loaded. */
export async function settle(isThere) {
  const deadline = Date.now() + PATIENCE_MS;
  const measured = new Set();
  for (let calmTurns = 0; calmTurns < 3 || !isThere();) {
    if (Date.now() > deadline) throw new Error(['It never settled', ...faultsOnScreen()].join('\n'));
    await pause(10);
    const views = viewsIn();
    calmTurns = measure(views, measured) || isLoading(views) ? 0 : calmTurns + 1;
  }
}

function faultsOf({ type, props, children }) {
  const style = Object.entries(StyleSheet.flatten(props.style) ?? {});
  const texts = (children ?? []).filter((child) => typeof child === 'string');
  return [
    texts.includes(words.errors.title) && `The app caught ${propsOf(Trouble)?.error?.stack}`,
    /^[a-z]/.test(type) && `<${type}> exists only in a browser`,
    texts.length > 0 && !type.includes('Text') && `"${texts}" is outside <Text>`,
    ...style.map(([name, value]) => (!(name in styleAttributes) || Number.isNaN(value)) && `Style ${name}: ${value}`),
  ].filter(Boolean);
}

/** Failures that the app caught, and whatever a browser draws but a phone refuses. */
export const faultsOnScreen = () => [...new Set(viewsIn().flatMap(faultsOf))];
