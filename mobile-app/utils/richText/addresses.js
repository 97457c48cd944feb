const WHOLE_ADDRESS = /^(https?:\/\/[^\s/]|mailto:|tel:)\S+$/i;
const MAIL_ADDRESS = /^[^\s@:/]+@[^\s@/]+\.[^\s@/]+$/;
const BARE_SITE = /^[^\s/:@.]+(\.[^\s/:@.]+)+(:\d+)?([/?#]\S*)?$/;

/** What was typed as a web, mail or phone address that is safe to open, or null. */
export function safeAddress(typed) {
  const address = typed.trim();
  if (WHOLE_ADDRESS.test(address)) return address;
  if (MAIL_ADDRESS.test(address)) return `mailto:${address}`;
  return BARE_SITE.test(address) ? `https://${address}` : null;
}
