// The only way in to pdf.js and pdf-lib, so that neither is loaded at launch.
import { lazy } from 'react';

const fromPdfJs = (name) => lazy(async () => ({ default: (await import('./pdfJsParts.js'))[name] }));

export const PageScroller = fromPdfJs('PageScroller');
export const ReadingEngine = fromPdfJs('ReadingEngine');
export const WritingEngine = lazy(() => import('../engine/writing/WritingEngine.jsx'));

export const readAsset = async (name) => (await import('./engineAssets.js')).readAsset(name);

// Unlike Expo's own WebView, this one lets a page on iOS start a worker from the app's files.
export const WEB_VIEW = { useExpoDOMWebView: false, allowsLinkPreview: false, cacheEnabled: false };
