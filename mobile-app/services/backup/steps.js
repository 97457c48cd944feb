import { sumBy } from '../../utils/collections.js';
import { AppError } from '../../utils/errors.js';

const SPARE_BYTES = 10e6;

/**
 * Shares one progress bar between named steps, each by its weight.
 * @param {(fraction: number, step: string) => void} [onProgress]
 * @returns {Object<string, (fraction: number) => void>}
 */
export function inSteps(weights, onProgress) {
  const total = sumBy(Object.values(weights), Number) || 1;
  let done = 0;
  return Object.fromEntries(
    Object.entries(weights).map(([step, weight]) => {
      const start = done;
      done += weight;
      return [step, (fraction) => onProgress?.((start + weight * Math.min(fraction || 0, 1)) / total, step)];
    }),
  );
}

export async function requireSpace(vault, bytes) {
  const lacking = bytes + SPARE_BYTES - (await vault.sealedFiles.freeBytes());
  if (lacking > 0) throw new AppError('backup.errors.noSpace', { megabytes: Math.ceil(lacking / 1e6) });
}
