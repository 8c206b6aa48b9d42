import { createAisDecoder } from '@/engine/ais/aisDecoder';
import { hasUsablePosition } from '@/engine/geo/projection';
import { parseSentence } from '@/engine/nmea/parseSentence';
import type { AisSentence, ParsedLine } from '@/engine/nmea/types';

import type { Clock } from '../clock';
import { classifySocketError } from './errorCause';
import { createExclusiveSocket, type SocketServices } from './exclusiveSocket';
import type { ConnectionErrorCause, SourceEndpoint } from './types';

export const SOURCE_TEST_DURATION_MS = 5000;
const PROGRESS_INTERVAL_MS = 200;

export interface SourceTestResult {
  elapsedMs: number;
  isFinished: boolean;
  validSentenceCount: number;
  invalidLineCount: number;
  hasAis: boolean;
  hasGps: boolean;
  hasHeading: boolean;
  errorCause: ConnectionErrorCause | null;
}

/** What a test listens to: a socket of its own, or the active connection. */
export interface TestedSource {
  getState(): { isOpen: boolean; errorCause: ConnectionErrorCause | null };
  stopListening(): void;
}

/** Listens for 5 s, or until the source fails. Returns a function that cancels the test. */
export function runSourceTest(
  startListening: (onLine: (parsedLine: ParsedLine) => void) => TestedSource,
  clock: Clock,
  onProgress: (result: SourceTestResult) => void,
): () => void {
  const startedAtMs = clock.getNowMs();
  const decoder = createAisDecoder();
  const findings = {
    validSentenceCount: 0,
    invalidLineCount: 0,
    hasAis: false,
    hasGps: false,
    hasHeading: false,
  };

  function recordLine(parsedLine: ParsedLine): void {
    if (parsedLine.kind === 'invalid') findings.invalidLineCount++;
    else findings.validSentenceCount++;

    if (parsedLine.kind === 'ais') recordAisSentence(parsedLine);
    if (parsedLine.kind === 'fix' && parsedLine.position !== null) findings.hasGps = true;
    if (parsedLine.kind === 'heading' && parsedLine.headingDeg !== null) findings.hasHeading = true;
  }

  function recordAisSentence(sentence: AisSentence): void {
    findings.hasAis = true;
    if (sentence.sentenceType !== 'VDO') return;
    const message = decoder.decodeSentence(sentence, clock.getNowMs());
    if (message?.kind !== 'position') return;
    if (message.report.heading !== null) findings.hasHeading = true;
    if (hasUsablePosition(message.report)) findings.hasGps = true;
  }

  function reportProgress(): void {
    const elapsedMs = clock.getNowMs() - startedAtMs;
    const { isOpen, errorCause } = source.getState();
    const isFinished = errorCause !== null || elapsedMs >= SOURCE_TEST_DURATION_MS;
    const timeoutCause = isFinished && !isOpen ? 'timeout' : null;
    if (isFinished) cancelTest();
    onProgress({ ...findings, elapsedMs, isFinished, errorCause: errorCause ?? timeoutCause });
  }

  function cancelTest(): void {
    clearInterval(progressTimer);
    source.stopListening();
  }

  const source = startListening(recordLine);
  const progressTimer = setInterval(reportProgress, PROGRESS_INTERVAL_MS);
  reportProgress();
  return cancelTest;
}

export function openTestSocket(
  services: SocketServices,
  endpoint: SourceEndpoint,
  onLine: (parsedLine: ParsedLine) => void,
): TestedSource {
  let isOpen = false;
  let errorCause: ConnectionErrorCause | null = null;
  const socket = createExclusiveSocket(services, {
    onLine: (line) => onLine(parseSentence(line)),
    onState(state) {
      if (state.type === 'open') isOpen = true;
      if (state.type === 'closedByPeer') errorCause ??= 'closed';
      if (state.type === 'error') errorCause ??= classifySocketError(state.message);
      if (state.type === 'lineTooLong') onLine({ kind: 'invalid', reason: 'format' });
    },
  });
  socket.openSocket(endpoint);
  return { getState: () => ({ isOpen, errorCause }), stopListening: socket.closeSocket };
}
