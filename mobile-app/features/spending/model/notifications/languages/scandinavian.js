import { anyOf } from './anyOf.js';

export const scandinavian = {
  spent: anyOf`betal(at|ade|t|te), bru[gk]t, handl(at|et), dragits, trukket, skickat`,
  paying: anyOf`(kort)?(köp|kjøp|køb), betal(ning|ing)`,
  received: anyOf`mottag(it|en), mottatt, modtaget, insättning, f[å](tt|et)`,
  failed: anyOf`nekad(es)?, nekat, avvist, afvist`,
  ahead: anyOf`förfaller, forfaller, forfalder`,
  at: anyOf`hos`,
  to: anyOf`till?`,
  from: anyOf`från?`,
};
