const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9-]+(?:\.[a-z0-9-]+)*|\[[0-9a-f:]+\])(:\d{1,5})?((?:\/[\w.~-]+)*)\/*$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

/**
 * A server's address as a person typed it, tidied. HTTPS is assumed, and required except on loopback.
 * @returns {{ address: string } | { problem: 'invalid' | 'insecure' }}
 */
export function readAddress(text) {
  const [, scheme = 'https', host, port = '', path] = ADDRESS.exec(text.trim()) ?? [];
  if (!host) return { problem: 'invalid' };
  if (scheme.toLowerCase() === 'http' && !LOOPBACK.test(host)) return { problem: 'insecure' };
  return { address: `${scheme}://${host}${port}`.toLowerCase() + path };
}
