import { createTransport } from 'nodemailer';

// Shorter than the 15 s that a phone waits, so that it hears why no code came.
const SMTP_TIMEOUT_MS = 10_000;

const textOf = ({ code, minutes }) => `Your Morrowleaf code is ${code}

It works once, for ${minutes} minutes. Keep it to yourself: it can sign in to your sync account, or delete it.

If you didn't ask for it, you can ignore this message.
`;

/** @returns {import('./codes.js').CodeSender} */
export function createMailSender({ smtpUrl, mailFrom }) {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    send: (message) =>
      transport.sendMail({ from: mailFrom, to: message.to, subject: 'Your Morrowleaf code', text: textOf(message) }),
  };
}
