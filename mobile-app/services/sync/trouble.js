import { AppError } from '../../utils/errors.js';

/** Those that may well be gone in a moment, and so are worth a retry. */
const PASSING = ['unreachable', 'slow', 'serverFault', 'restored'];

/** Why sync cannot go on. `reason` is the server's refusal, or "unreachable", "slow" or "notAServer". */
export class SyncTrouble extends AppError {
  constructor(reason, { values, ...options } = {}) {
    super(`sync.trouble.${reason}`, values, options);
    this.reason = reason;
    this.isPassing = PASSING.includes(reason);
  }
}
