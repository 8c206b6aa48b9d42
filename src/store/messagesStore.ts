import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import {
  mergeSafetyMessages,
  type ReceivedSafetyMessage,
  type SafetyMessage,
} from '@/engine/messages/safetyMessages';

export const safetyMessageSchema: z.ZodType<SafetyMessage> = z.object({
  id: z.string().min(1),
  sourceMmsi: z.int().nonnegative(),
  sourceName: z.string().nullable(),
  destMmsi: z.int().nonnegative().nullable(),
  text: z.string(),
  receivedAt: z.number().nonnegative(),
  read: z.boolean(),
  repeatCount: z.int().positive(),
});

interface MessagesState {
  /** Newest first. */
  messages: readonly SafetyMessage[];
  addMessages(receivedMessages: readonly ReceivedSafetyMessage[]): void;
  markMessageRead(id: string): void;
  markAllMessagesRead(): void;
  deleteMessage(id: string): void;
}

export function createMessagesStore(createId: () => string) {
  return createStore<MessagesState>((set, get) => ({
    messages: [],
    addMessages(receivedMessages) {
      set({ messages: mergeSafetyMessages(get().messages, receivedMessages, createId) });
    },
    markMessageRead(id) {
      set({
        messages: get().messages.map((message) =>
          message.id === id ? { ...message, read: true } : message,
        ),
      });
    },
    markAllMessagesRead() {
      set({ messages: get().messages.map((message) => ({ ...message, read: true })) });
    },
    deleteMessage(id) {
      set({ messages: get().messages.filter((message) => message.id !== id) });
    },
  }));
}

export function selectUnreadCount({ messages }: MessagesState): number {
  return messages.filter(({ read }) => !read).length;
}
