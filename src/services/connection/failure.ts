import type { ConnectionErrorCause, ConnectionFailure } from './types';

export const CLOSED_FAILURE: ConnectionFailure = { errorCause: 'closed', errorText: null };
export const TIMEOUT_FAILURE: ConnectionFailure = { errorCause: 'timeout', errorText: null };

/** The socket libraries give a message and no code. These cover Android's and iOS's wording. */
const CAUSE_PATTERNS: [ConnectionErrorCause, RegExp][] = [
  ['refused', /ECONNREFUSED|refused/i],
  ['portInUse', /EADDRINUSE|already in use/i],
  ['hostNotFound', /ENOTFOUND|resolve host|nodename nor servname/i],
  ['unreachable', /UNREACH|no route to host|is down|EACCES|EPERM|not permitted/i],
  ['timeout', /ETIMEDOUT|timed out|after \d+ms$/i],
  ['closed', /ECONNRESET|ECONNABORTED|reset|not connected/i],
];

export function classifySocketError(errorText: string): ConnectionFailure {
  const errorCause =
    CAUSE_PATTERNS.find(([, pattern]) => pattern.test(errorText))?.[0] ?? 'unknown';
  return { errorCause, errorText };
}
