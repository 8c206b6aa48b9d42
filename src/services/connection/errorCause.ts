import type { ConnectionErrorCause } from './types';

/** The socket libraries give a message and no code. These cover Android's and iOS's wording. */
const CAUSE_PATTERNS: [ConnectionErrorCause, RegExp][] = [
  ['refused', /ECONNREFUSED|refused/i],
  ['portInUse', /EADDRINUSE|already in use/i],
  ['hostNotFound', /ENOTFOUND|resolve host|nodename nor servname/i],
  ['unreachable', /UNREACH|no route to host|is down|EACCES|EPERM|not permitted/i],
  ['timeout', /ETIMEDOUT|timed out|after \d+ms$/i],
  ['closed', /ECONNRESET|ECONNABORTED|reset|not connected/i],
];

export function classifySocketError(message: string): ConnectionErrorCause {
  return CAUSE_PATTERNS.find(([, pattern]) => pattern.test(message))?.[0] ?? 'unknown';
}
