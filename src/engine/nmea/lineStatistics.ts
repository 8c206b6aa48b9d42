import { MS_PER_SECOND } from '../units';
import type { ParsedLine } from './types';

const MAX_RECENT_LINE_COUNT = 200;
const MAX_SENTENCE_TYPE_COUNT = 100;
const RATE_WINDOW_MS = 3000;

export interface LoggedLine {
  /** Counts from 1 since the source was chosen. */
  lineNumber: number;
  text: string;
  isValid: boolean;
}

export interface LineSummary {
  linesPerSecond: number;
  lineCount: number;
  checksumErrorCount: number;
  formatErrorCount: number;
  overlongLineCount: number;
  /** Most frequent first. */
  sentenceCounts: { sentenceType: string; count: number }[];
  /** Oldest first. */
  recentLines: LoggedLine[];
}

interface LineStatistics {
  recordLine(text: string, parsedLine: ParsedLine): void;
  recordOverlongLine(): void;
  /** Call about once a second. */
  updateRate(nowMs: number): void;
  getSummary(): LineSummary;
}

export function createLineStatistics(startedAtMs: number): LineStatistics {
  const countBySentenceType = new Map<string, number>();
  const errorCounts = { checksum: 0, format: 0, overlong: 0 };
  const ringBuffer: LoggedLine[] = [];
  let lineCount = 0;
  let linesPerSecond = 0;
  let windowStart = { timeMs: startedAtMs, lineCount };

  return {
    recordLine(text, parsedLine) {
      const isValid = parsedLine.kind !== 'invalid';
      ringBuffer[lineCount % MAX_RECENT_LINE_COUNT] = { lineNumber: lineCount + 1, text, isValid };
      lineCount++;
      if (!isValid) {
        errorCounts[parsedLine.reason]++;
        return;
      }
      const count = countBySentenceType.get(parsedLine.sentenceType) ?? 0;
      if (count > 0 || countBySentenceType.size < MAX_SENTENCE_TYPE_COUNT) {
        countBySentenceType.set(parsedLine.sentenceType, count + 1);
      }
    },

    recordOverlongLine() {
      errorCounts.overlong++;
    },

    updateRate(nowMs) {
      const elapsedMs = nowMs - windowStart.timeMs;
      if (elapsedMs < RATE_WINDOW_MS) return;
      linesPerSecond = ((lineCount - windowStart.lineCount) * MS_PER_SECOND) / elapsedMs;
      windowStart = { timeMs: nowMs, lineCount };
    },

    getSummary() {
      const sentenceCounts = Array.from(countBySentenceType, ([sentenceType, count]) => ({
        sentenceType,
        count,
      }));
      return {
        linesPerSecond,
        lineCount,
        checksumErrorCount: errorCounts.checksum,
        formatErrorCount: errorCounts.format,
        overlongLineCount: errorCounts.overlong,
        sentenceCounts: sentenceCounts.sort((first, second) => second.count - first.count),
        recentLines: [...ringBuffer].sort((first, second) => first.lineNumber - second.lineNumber),
      };
    },
  };
}
