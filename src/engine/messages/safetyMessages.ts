import { MS_PER_MINUTE } from '../units';

const MAX_MESSAGE_COUNT = 500;
const REPEAT_WINDOW_MS = 30 * MS_PER_MINUTE;

export interface ReceivedSafetyMessage {
  sourceMmsi: number;
  sourceName: string | null;
  /** Null for a broadcast. */
  destMmsi: number | null;
  text: string;
  /** Wall time of the last reception, in epoch milliseconds. */
  receivedAt: number;
}

export interface SafetyMessage extends ReceivedSafetyMessage {
  id: string;
  read: boolean;
  /** The number of receptions, starting at 1. */
  repeatCount: number;
}

/** Adds `receivedMessages` (oldest first) to `messages` (newest first), merging repeats. */
export function mergeSafetyMessages(
  messages: readonly SafetyMessage[],
  receivedMessages: readonly ReceivedSafetyMessage[],
  createId: () => string,
): SafetyMessage[] {
  const mergedMessages = [...messages];
  for (const received of receivedMessages) {
    const originalIndex = mergedMessages.findIndex((message) => isRepeat(received, message));
    const original = mergedMessages[originalIndex];
    if (original !== undefined) mergedMessages.splice(originalIndex, 1);

    mergedMessages.unshift({
      ...received,
      sourceName: received.sourceName ?? original?.sourceName ?? null,
      id: original?.id ?? createId(),
      read: original?.read ?? false,
      repeatCount: (original?.repeatCount ?? 0) + 1,
    });
    mergedMessages.splice(MAX_MESSAGE_COUNT);
  }
  return mergedMessages;
}

function isRepeat(received: ReceivedSafetyMessage, message: SafetyMessage): boolean {
  return (
    received.sourceMmsi === message.sourceMmsi &&
    received.destMmsi === message.destMmsi &&
    received.text === message.text &&
    received.receivedAt - message.receivedAt <= REPEAT_WINDOW_MS
  );
}
