import { createLineSource, type SocketListeners } from '@/services/connection/createLineSource';
import type { LineSource, LineSourceState, SourceEndpoint } from '@/services/connection/types';

/** A line, or an event such as a close or an error, `delayMs` after the previous step. */
export type ScriptStep = { delayMs: number } & ({ line: string } | { state: LineSourceState });

/** Opens, then stays silent. */
export const OPEN_SCRIPT: readonly ScriptStep[] = [{ delayMs: 0, state: { type: 'open' } }];

export interface FakeLineSource extends LineSource {
  /** Null before `open` and after `close`. */
  getEndpoint(): SourceEndpoint | null;
  emitLines(lines: readonly string[]): void;
  emitState(state: LineSourceState): void;
}

/** Replays `script` once opened, and opens no socket. */
export function createFakeLineSource(script: readonly ScriptStep[]): FakeLineSource {
  let socket: { endpoint: SourceEndpoint; listeners: SocketListeners } | null = null;
  const emitLines = (lines: readonly string[]) =>
    socket?.listeners.onText(`${lines.join('\r\n')}\r\n`);
  const emitState = (state: LineSourceState) => socket?.listeners.onState(state);

  const lineSource = createLineSource((endpoint, listeners) => {
    socket = { endpoint, listeners };
    let totalDelayMs = 0;
    const timers = script.map((step) => {
      totalDelayMs += step.delayMs;
      return setTimeout(
        () => ('line' in step ? emitLines([step.line]) : emitState(step.state)),
        totalDelayMs,
      );
    });
    return async () => {
      timers.forEach(clearTimeout);
      socket = null;
    };
  });

  return { ...lineSource, getEndpoint: () => socket?.endpoint ?? null, emitLines, emitState };
}
