import { createLineSplitter } from '@/engine/nmea/lineSplitter';

import type { LineSource, LineSourceState, SourceEndpoint } from './types';

export interface SocketListeners {
  onText(text: string): void;
  onState(state: LineSourceState): void;
}

/** Opens a socket and returns the function that closes it. */
export type SocketOpener = (
  endpoint: SourceEndpoint,
  listeners: SocketListeners,
) => () => Promise<void>;

/** Adds line splitting to a socket, and drops whatever the socket reports after `close`. */
export function createLineSource(openSocket: SocketOpener): LineSource {
  let lineListener: ((line: string) => void) | null = null;
  let stateListener: ((state: LineSourceState) => void) | null = null;
  let closeSocket = () => Promise.resolve();

  const splitter = createLineSplitter({
    onLine: (line) => lineListener?.(line),
    onLineTooLong: () => stateListener?.({ type: 'lineTooLong' }),
  });

  return {
    open(endpoint) {
      closeSocket = openSocket(endpoint, {
        onText(text) {
          splitter.appendChunk(text);
          if (endpoint.protocol === 'udp') splitter.endLine();
        },
        onState(state) {
          if (state.type === 'closedByPeer') splitter.endLine();
          stateListener?.(state);
        },
      });
    },
    onLine(listener) {
      lineListener = listener;
    },
    onState(listener) {
      stateListener = listener;
    },
    close() {
      lineListener = null;
      stateListener = null;
      return closeSocket();
    },
  };
}
