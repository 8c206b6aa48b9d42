export const CONNECT_TIMEOUT_MS = 10_000;
export const STALE_TIMEOUT_MS = 30_000;
/** A TCP socket that is silent for this long may be half-open. */
export const REOPEN_TIMEOUT_MS = 60_000;
/** A device that is serving another client may accept a connection and close it at once. */
export const RECOVERY_DELAY_MS = 5000;
/** A gap this long between two `checkTimeouts` calls can mean that the app was suspended. */
export const SUSPENSION_GAP_MS = 10_000;

const RETRY_DELAYS_MS = [5000, 10_000, 20_000];
const MAX_RETRY_DELAY_MS = 30_000;

export function getRetryDelayMs(retryCount: number): number {
  return RETRY_DELAYS_MS[retryCount] ?? MAX_RETRY_DELAY_MS;
}
