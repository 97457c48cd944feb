import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** A real SMTP listener on a free loopback port. It refuses any address at nowhere.test. */
export async function startMailbox() {
  const messages = new Map();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, answer) =>
      answer(address.endsWith('@nowhere.test') ? new Error(`No mailbox for ${address}`) : null),
    async onData(stream, { envelope }, done) {
      messages.set(envelope.rcptTo[0].address, await text(stream));
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messageFor: (email) => messages.get(email),
    codeFor: (email) => /code is (\d{8})/.exec(messages.get(email))[1],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
