// The only way in to pdf.js and pdf-lib, so that neither is loaded at launch.
import { useQuery } from '@tanstack/react-query';
import { lazy } from 'react';

const loadPdfJs = () => import('./pdfJsParts.js');

/**
 * A query for the viewer's component, which the library asks for ahead of the first tap.
 * Unlike a `lazy` one, it is then there for the viewer's very first render.
 */
export const usePageScroller = () =>
  useQuery({ queryKey: ['pdfs', 'scroller'], queryFn: async () => (await loadPdfJs()).PageScroller });

export const ReadingEngine = lazy(async () => ({ default: (await loadPdfJs()).ReadingEngine }));
export const WritingEngine = lazy(() => import('../engine/writing/WritingEngine.jsx'));

export const readAsset = async (name) => (await import('./engineAssets.js')).readAsset(name);
