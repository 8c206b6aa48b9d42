import { parseSentence } from '@/engine/nmea/parseSentence';
import type { ParsedLine, Sentence } from '@/engine/nmea/types';

import { createExclusiveSocket, type SocketServices } from './exclusiveSocket';
import { classifySocketError, CLOSED_FAILURE, TIMEOUT_FAILURE } from './failure';
import {
  CONNECT_TIMEOUT_MS,
  getRetryDelayMs,
  RECOVERY_DELAY_MS,
  REOPEN_TIMEOUT_MS,
  STALE_TIMEOUT_MS,
  SUSPENSION_GAP_MS,
} from './timeouts';
import type {
  ConnectionFailure,
  ConnectionProfile,
  ConnectionState,
  LineSourceState,
} from './types';

export const IDLE_CONNECTION_STATE: ConnectionState = {
  profileId: null,
  status: 'idle',
  lastSentenceAt: null,
  errorText: null,
  errorCause: null,
  retryCount: 0,
  retryAtMs: null,
  isDown: false,
};

interface ConnectionListeners {
  onLine(line: string, parsedLine: ParsedLine, nowMs: number): void;
  onLineTooLong(): void;
  /** Not called for a change of `lastSentenceAt` alone. */
  onStateChange(): void;
}

interface Connection {
  connect(profile: ConnectionProfile): void;
  disconnect(): void;
  /** Skips the wait before the next attempt. Does nothing to a healthy connection. */
  retryConnection(): void;
  /** The connection has no timer of its own. Call this about once a second. */
  checkTimeouts(): void;
  getState(): ConnectionState;
}

export function createConnection(
  services: SocketServices,
  listeners: ConnectionListeners,
): Connection {
  const { clock } = services;
  const socket = createExclusiveSocket(services, {
    onLine: handleLine,
    onState: handleSocketState,
  });
  let profile: ConnectionProfile | null = null;
  let state = IDLE_CONNECTION_STATE;
  let attempt = { startedAtMs: 0, openedAtMs: null as number | null };
  let lastSentenceAt: number | null = null;
  let lastFixSentenceAtMs = -Infinity;
  let lastCheckAtMs = 0;

  function updateState(changes: Partial<ConnectionState>): void {
    state = { ...state, ...changes };
    listeners.onStateChange();
  }

  function startAttempt(): void {
    if (profile === null) return;
    lastCheckAtMs = clock.getNowMs();
    attempt = { startedAtMs: lastCheckAtMs, openedAtMs: null };
    updateState({ retryAtMs: null });
    socket.openSocket(profile);
  }

  function scheduleRetry(status: 'stale' | 'error', failure: ConnectionFailure): void {
    socket.closeSocket();
    const retryAtMs = clock.getNowMs() + getRetryDelayMs(state.retryCount);
    updateState({
      ...failure,
      status,
      retryAtMs,
      retryCount: state.retryCount + 1,
      isDown: true,
    });
  }

  function handleSocketState(socketState: LineSourceState): void {
    switch (socketState.type) {
      case 'open':
        attempt.openedAtMs = clock.getNowMs();
        // A socket reopened after silence stays stale, and on Android data can precede this event.
        if (state.status === 'connecting' || state.errorCause !== null) {
          updateState({ status: 'connected', errorCause: null, errorText: null });
        }
        return;
      case 'closedByPeer':
        return scheduleRetry(state.retryCount === 0 ? 'stale' : 'error', CLOSED_FAILURE);
      case 'error':
        return scheduleRetry('error', classifySocketError(socketState.message));
      case 'lineTooLong':
        return listeners.onLineTooLong();
    }
  }

  function handleLine(line: string): void {
    const nowMs = clock.getNowMs();
    if (wasSuspended(nowMs)) {
      checkTimeouts();
      return;
    }
    const parsedLine = parseSentence(line);
    if (parsedLine.kind !== 'invalid') recordSentence(parsedLine, nowMs);
    listeners.onLine(line, parsedLine, nowMs);
  }

  function recordSentence(sentence: Sentence, nowMs: number): void {
    lastSentenceAt = nowMs;
    if (sentence.kind === 'fix') lastFixSentenceAtMs = nowMs;
    if (state.status === 'receiving') return;
    attempt.openedAtMs ??= nowMs;
    updateState({
      status: 'receiving',
      errorCause: null,
      errorText: null,
      retryCount: 0,
      isDown: false,
    });
  }

  /** A receiver without GPS is silent on an empty sea. One that sends fixes never is. */
  function wasSendingFixes(): boolean {
    return lastSentenceAt !== null && lastSentenceAt - lastFixSentenceAtMs < STALE_TIMEOUT_MS;
  }

  /**
   * The system buffers a suspended app's data, and those old reports must not pass for new ones.
   * With timers stopped, a long gap can also be the normal pace of a receiver without GPS.
   */
  function wasSuspended(nowMs: number): boolean {
    const gapMs = nowMs - lastCheckAtMs;
    return gapMs >= SUSPENSION_GAP_MS && (gapMs >= REOPEN_TIMEOUT_MS || wasSendingFixes());
  }

  function checkIdleTimeouts(openedAtMs: number, nowMs: number): void {
    const idleDurationMs = nowMs - Math.max(openedAtMs, lastSentenceAt ?? -Infinity);
    const isFirstRetryStable = state.retryCount <= 1 && idleDurationMs >= RECOVERY_DELAY_MS;

    if (idleDurationMs >= STALE_TIMEOUT_MS && state.status !== 'stale') {
      updateState({ status: 'stale', isDown: wasSendingFixes() });
    } else if (state.isDown && isFirstRetryStable && !wasSendingFixes()) {
      updateState({ isDown: false });
    }
    const mayBeHalfOpen = profile?.protocol === 'tcp' && idleDurationMs >= REOPEN_TIMEOUT_MS;
    if (mayBeHalfOpen || wasSuspended(nowMs)) startAttempt();
  }

  function checkTimeouts(): void {
    if (profile === null) return;
    const nowMs = clock.getNowMs();
    if (state.retryAtMs !== null) {
      if (nowMs >= state.retryAtMs) startAttempt();
    } else if (attempt.openedAtMs !== null) {
      checkIdleTimeouts(attempt.openedAtMs, nowMs);
    } else if (nowMs - attempt.startedAtMs >= CONNECT_TIMEOUT_MS) {
      scheduleRetry('error', TIMEOUT_FAILURE);
    }
    lastCheckAtMs = nowMs;
  }

  function switchProfile(nextProfile: ConnectionProfile | null): void {
    socket.closeSocket();
    profile = nextProfile;
    lastSentenceAt = null;
    lastFixSentenceAtMs = -Infinity;
    const status = profile === null ? 'idle' : 'connecting';
    updateState({ ...IDLE_CONNECTION_STATE, profileId: profile?.id ?? null, status });
    startAttempt();
  }

  return {
    connect: switchProfile,
    disconnect: () => switchProfile(null),
    retryConnection() {
      if (state.isDown) startAttempt();
    },
    checkTimeouts,
    getState: () => ({ ...state, lastSentenceAt }),
  };
}
