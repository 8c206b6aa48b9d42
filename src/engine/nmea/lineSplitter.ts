const MAX_LINE_LENGTH = 1024;

interface LineSplitter {
  appendChunk(chunk: string): void;
  /** Ends the pending line without a line ending, as the end of a datagram does. */
  endLine(): void;
}

interface LineSplitterListeners {
  onLine(line: string): void;
  onLineTooLong(): void;
}

/** Splits a stream on CR, LF or CRLF. Empty lines are skipped and overlong lines discarded. */
export function createLineSplitter({ onLine, onLineTooLong }: LineSplitterListeners): LineSplitter {
  let pendingText = '';
  let isDiscarding = false;

  function appendText(text: string): void {
    if (isDiscarding) return;
    pendingText += text;
    if (pendingText.length <= MAX_LINE_LENGTH) return;
    pendingText = '';
    isDiscarding = true;
    onLineTooLong();
  }

  function endLine(): void {
    const line = pendingText;
    pendingText = '';
    isDiscarding = false;
    if (line !== '') onLine(line);
  }

  function appendChunk(chunk: string): void {
    const segments = chunk.replaceAll('\r', '\n').split('\n');
    segments.forEach((segment, index) => {
      if (index > 0) endLine();
      appendText(segment);
    });
  }

  return { appendChunk, endLine };
}
