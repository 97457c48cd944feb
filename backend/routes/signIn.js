import { Router } from 'express';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { checked } from '../refusals.js';
import { code, email, smallBody } from './schemas.js';

const codeRequest = z.object({ email });
const signIn = z.object({ email, code });

/** One IPv6 subscriber has a whole /64 of addresses to choose from. */
function clientOf({ ip = '' }) {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

export const signInRoutes = ({ codes, accounts }) =>
  Router()
    .use(smallBody)

    // It never looks for an account, so known and unknown addresses get the same answer.
    .post('/code', async (request, response) => {
      await codes.send(checked(codeRequest, request.body).email, clientOf(request));
      response.status(202).json({ sent: true });
    })

    .post('/session', async (request, response) => {
      const body = checked(signIn, request.body);
      await codes.redeem(body.email, body.code);
      response.status(201).json(await accounts.signIn(body.email));
    });
