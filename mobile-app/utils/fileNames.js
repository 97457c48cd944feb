const LONGEST_STEM = 60;

/** Makes any text a file name that every system takes: no folders, nothing hidden, not too long. */
export function safeFileName(name) {
  const [, stem, extension = ''] = /^(.*?)(\.[a-z0-9]{1,12})?$/is.exec(name.normalize('NFC'));
  const words = stem.replace(/[\p{Cc}\p{Cf}\p{Cs}\s/\\:*?"<>|#%]+/gu, ' ');
  const short = [...words.replace(/^[. ]+/, '')].slice(0, LONGEST_STEM).join('');
  return (short.replace(/[. ]+$/, '') || 'Morrowleaf') + extension;
}
