import type { AppServices } from '../types';
import type { LineSource, LineSourceState, SourceEndpoint } from './types';

/** A close that has taken this long no longer delays the next open. */
const CLOSE_TIMEOUT_MS = 2000;

export type SocketServices = Pick<AppServices, 'clock' | 'createLineSource'>;

interface LineSourceListeners {
  onLine(line: string): void;
  onState(state: LineSourceState): void;
}

interface ExclusiveSocket {
  openSocket(endpoint: SourceEndpoint): void;
  closeSocket(): void;
}

/** Opens a socket only after the previous one has closed: many devices accept a single client. */
export function createExclusiveSocket(
  { clock, createLineSource }: SocketServices,
  listeners: LineSourceListeners,
): ExclusiveSocket {
  let source: LineSource | null = null;
  let queuedEndpoint: SourceEndpoint | null = null;
  let closeDeadlineMs = -Infinity;

  function openQueuedEndpoint(): void {
    const endpoint = queuedEndpoint;
    if (endpoint === null) return;
    queuedEndpoint = null;
    source = createLineSource(endpoint.protocol);
    source.onLine(listeners.onLine);
    source.onState(listeners.onState);
    source.open(endpoint);
  }

  function closeSocket(): void {
    queuedEndpoint = null;
    if (source === null) return;
    closeDeadlineMs = clock.getNowMs() + CLOSE_TIMEOUT_MS;
    void source.close().then(() => {
      closeDeadlineMs = -Infinity;
      openQueuedEndpoint();
    });
    source = null;
  }

  function openSocket(endpoint: SourceEndpoint): void {
    closeSocket();
    queuedEndpoint = endpoint;
    if (clock.getNowMs() >= closeDeadlineMs) openQueuedEndpoint();
  }

  return { openSocket, closeSocket };
}
