const REFUSALS = {
  badRequest: [400, 'The request is not valid.'],
  wrongCode: [400, 'The code is wrong, used up or out of date.'],
  signedOut: [401, 'Sign in first.'],
  notInvited: [403, 'This address may not make an account on this server.'],
  needsKey: [403, 'Show the proof of the sync key first.'],
  wrongKey: [403, 'This account has another sync key.'],
  notFound: [404, 'There is nothing here.'],
  restored: [409, 'The server has no record of that stamp. Merge and upload everything again.'],
  deleted: [410, 'The record of this file has been deleted.'],
  tooLarge: [413, 'The request is too large.'],
  tooManyCodes: [429, 'Too many codes were asked for. Try again in an hour.'],
  codeNotSent: [502, 'The code could not be sent.'],
  unavailable: [503, 'The database does not answer.'],
  full: [507, 'The account is full. It can still pull and delete.'],
};

/** An answer of "no" that is safe to show to the caller. */
export class Refusal extends Error {
  /** @param {keyof REFUSALS} code */
  constructor(code, { message, cause } = {}) {
    const [status, usualMessage] = REFUSALS[code];
    super(message ?? usualMessage, { cause });
    this.code = code;
    this.status = status;
  }
}

/** The input as the schema reads it, or a refusal that names the first fault. */
export function checked(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new Refusal('badRequest', { message: `${path.join('.') || 'request'}: ${message}` });
}
