'use dom';

import { useEffect } from 'react';

import { usePorts } from '../usePorts.js';
import { serveWritingJobs } from './writingJobs.js';

/** Draws nothing. Its WebView keeps pdf-lib's work and memory out of the app's own process. */
export default function WritingEngine(props) {
  const ports = usePorts(props);
  useEffect(() => void serveWritingJobs(ports), [ports]);
  return null;
}
