import { createAisDecoder } from '@/engine/ais/aisDecoder';
import { hasUsablePosition } from '@/engine/geo/projection';
import { parseSentence } from '@/engine/nmea/parseSentence';
import type { AisSentence, ParsedLine } from '@/engine/nmea/types';

import type { Clock } from '../clock';
import { classifySocketError, CLOSED_FAILURE, TIMEOUT_FAILURE } from './failure';
import { createExclusiveSocket, type SocketServices } from './exclusiveSocket';
import type { ConnectionFailure, SourceEndpoint } from './types';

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
  failure: ConnectionFailure | null;
}

/** What a test listens to: a socket of its own, or the active connection. */
export interface TestedSource {
  getState(): { isOpen: boolean; failure: ConnectionFailure | null };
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
    const { isOpen, failure } = source.getState();
    const isFinished = failure !== null || elapsedMs >= SOURCE_TEST_DURATION_MS;
    const timeoutFailure = isFinished && !isOpen ? TIMEOUT_FAILURE : null;
    if (isFinished) cancelTest();
    onProgress({ ...findings, elapsedMs, isFinished, failure: failure ?? timeoutFailure });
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
  let failure: ConnectionFailure | null = null;
  const socket = createExclusiveSocket(services, {
    onLine: (line) => onLine(parseSentence(line)),
    onState(state) {
      if (state.type === 'open') isOpen = true;
      if (state.type === 'closedByPeer') failure ??= CLOSED_FAILURE;
      if (state.type === 'error') failure ??= classifySocketError(state.message);
      if (state.type === 'lineTooLong') onLine({ kind: 'invalid', reason: 'format' });
    },
  });
  socket.openSocket(endpoint);
  return { getState: () => ({ isOpen, failure }), stopListening: socket.closeSocket };
}
