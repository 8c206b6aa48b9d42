import type { LineSourceState } from '@/services/connection/types';

/** One WebSocket message from the relay to the browser, as JSON. */
export type RelayEvent = LineSourceState | { type: 'text'; text: string };
