import type { SourceType } from '@/engine/traffic/types';

export type Protocol = 'tcp' | 'udp';

/** The part of a profile that a socket needs. `host` is null for UDP. */
export interface SourceEndpoint {
  protocol: Protocol;
  host: string | null;
  port: number;
  sourceType: SourceType;
}

export interface ConnectionProfile extends SourceEndpoint {
  id: string;
  name: string;
  isActive: boolean;
  /** ISO 8601. */
  createdAt: string;
}

/** iOS reports a refused local network permission as an unreachable host. */
export type ConnectionErrorCause =
  'refused' | 'unreachable' | 'hostNotFound' | 'timeout' | 'portInUse' | 'closed' | 'unknown';

export interface ConnectionFailure {
  errorCause: ConnectionErrorCause;
  /** The socket library's message. */
  errorText: string | null;
}

export type LineSourceState =
  | { type: 'open' }
  | { type: 'closedByPeer' }
  | { type: 'lineTooLong' }
  | { type: 'error'; message: string };

/** One socket, opened once. No listener is called after `close`. */
export interface LineSource {
  open(endpoint: SourceEndpoint): void;
  onLine(listener: (line: string) => void): void;
  onState(listener: (state: LineSourceState) => void): void;
  /** Resolves once the socket is released. Never rejects. */
  close(): Promise<void>;
}

export type ConnectionStatus =
  'idle' | 'connecting' | 'connected' | 'receiving' | 'stale' | 'error';

export interface ConnectionState {
  readonly profileId: string | null;
  readonly status: ConnectionStatus;
  readonly lastSentenceAt: number | null;
  readonly errorText: string | null;
  readonly errorCause: ConnectionErrorCause | null;
  readonly retryCount: number;
  /** Clock time of the next attempt, while one is scheduled. */
  readonly retryAtMs: number | null;
  /** Closed by the peer, failed, or silent for 30 s after sending RMC or GGA. */
  readonly isDown: boolean;
}
