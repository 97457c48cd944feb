import { useEffect, useState } from 'react';

/** State for the app's own copy of a backup file, which is deleted when it is replaced or the screen closes. */
export function useHeldFile() {
  const [file, setFile] = useState(null);
  useEffect(() => () => void file?.release(), [file]);
  return [file, setFile];
}
