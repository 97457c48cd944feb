import { checked, Refusal } from '../refusals.js';
import { stampText } from '../routes/schemas.js';

/** Sets `request.session`, with its `account`. Every query takes its account from there. */
export const requireSession = (accounts) => async (request, response, next) => {
  const [, token] = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '') ?? [];
  request.session = token && (await accounts.sessionOf(token));
  if (!request.session) throw new Refusal('signedOut');
  next();
};

/** A mailbox alone gives a session. Reading or writing data takes the sync key too. */
export function requireKey(request, response, next) {
  if (!request.session.hasKey) throw new Refusal('needsKey');
  next();
}

/** A phone that has seen a stamp of which there is no record is talking to a database restored from an old dump. */
export const requireKnownStamp = (records) => async (request, response, next) => {
  const seen = checked(stampText, request.get('Sync-Seen'));
  if (!(await records.hasIssued(request.session.account, seen))) throw new Refusal('restored');
  next();
};
