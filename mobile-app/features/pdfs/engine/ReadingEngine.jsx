'use dom';

import { useEffect } from 'react';

import { serveReadingJobs } from './readingJobs.js';
import { usePorts } from './usePorts.js';

/** Draws nothing. It is here for its WebView, which has the canvas and WebAssembly that Hermes lacks. */
export default function ReadingEngine(props) {
  const ports = usePorts(props);
  useEffect(() => void serveReadingJobs(ports), [ports]);
  return null;
}
