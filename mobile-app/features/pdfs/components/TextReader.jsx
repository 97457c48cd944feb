import { useEffect } from 'react';

import { usePdfTools } from '../hooks/usePdfTools.js';
import { keepReading } from '../services/reading.js';

/** Reads the text of PDFs in the background for as long as the vault is open. */
export function TextReader() {
  const tools = usePdfTools();
  useEffect(() => keepReading(tools), [tools]);
  return null;
}
