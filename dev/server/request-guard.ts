import type { IncomingMessage } from 'node:http';

/** Rejects requests from other sites, and from host names that an attacker points at loopback. */
export function isFromOwnPage({ headers, socket }: IncomingMessage): boolean {
  const ownHosts = [`127.0.0.1:${socket.localPort}`, `localhost:${socket.localPort}`];
  const isOwnHost = ownHosts.includes(headers.host ?? '');
  const isOwnOrigin = headers.origin === undefined || headers.origin === `http://${headers.host}`;
  // A cross-site <img> or <video> request has no Origin header. A link to the page is allowed.
  const isOwnSite =
    ['same-origin', 'none', undefined].includes(headers['sec-fetch-site'] as string | undefined) ||
    headers['sec-fetch-dest'] === 'document';
  return isOwnHost && isOwnOrigin && isOwnSite;
}
