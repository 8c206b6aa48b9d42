import { createReadStream } from 'node:fs';

import { createLineSplitter } from '@/engine/nmea/lineSplitter';
import { parseSentence } from '@/engine/nmea/parseSentence';
import type { ParsedLine } from '@/engine/nmea/types';

import { createLogClock } from './logClock';

interface LogEntry {
  line: string;
  parsedLine: ParsedLine;
  nowMs: number;
}

/** Splits and parses a log as the app does a socket's data. */
export async function readLog(filePath: string, onEntry: (entry: LogEntry) => void): Promise<void> {
  const convertToElapsedMs = createLogClock();
  let overlongLineCount = 0;
  const splitter = createLineSplitter({
    onLine(line) {
      const parsedLine = parseSentence(line);
      const nowMs = convertToElapsedMs(parsedLine.kind === 'fix' ? parsedLine.timeOfDayMs : null);
      onEntry({ line, parsedLine, nowMs });
    },
    onLineTooLong: () => overlongLineCount++,
  });

  for await (const chunk of createReadStream(filePath, 'utf8')) splitter.appendChunk(chunk);
  splitter.endLine();
  if (overlongLineCount > 0)
    console.error(`${filePath}: discarded ${overlongLineCount} overlong line(s)`);
}
