/** A name as it is stored: trimmed, with single spaces. */
export const tidyName = (name) => name.trim().replace(/\s+/g, ' ');

/** Two names are the same when their keys are, whatever their case or spacing. */
export const nameKey = (name) => tidyName(name).normalize('NFKC').toLowerCase();
