import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';

import { ConnectionLostNotice } from '@/components/connections/ConnectionNotices';
import { EmptyState } from '@/components/controls/EmptyState';
import { IconButton } from '@/components/controls/IconButton';
import { SwipeDeleteList } from '@/components/controls/SwipeDeleteList';
import { Screen } from '@/components/layout/Screen';
import { MessageCard } from '@/components/messages/MessageCard';
import { strings } from '@/i18n/strings';
import { useConnectionState, useFocusedStore, useRuntime } from '@/runtime/hooks';

const text = strings.messages;

export function MessagesScreen() {
  const { stores } = useRuntime();
  const { messages, markAllMessagesRead, deleteMessage } = useFocusedStore(
    stores.messages,
    (state) => state,
  );
  const { isDown } = useConnectionState();
  const hasUnread = messages.some(({ read }) => !read);

  return (
    <Screen
      title={strings.tabs.Messages}
      rightAction={
        hasUnread && (
          <IconButton
            icon={CheckCheck}
            iconSize={24}
            color="brand"
            label={text.markAllRead}
            onPress={markAllMessagesRead}
          />
        )
      }
      notice={isDown && <ConnectionLostNotice hint={text.connectionLostHint} />}
    >
      {messages.length === 0 ? (
        <EmptyState icon={MessageSquareWarning} title={text.emptyTitle} hint={text.emptyHint} />
      ) : (
        <SwipeDeleteList
          items={messages}
          renderItem={(message) => <MessageCard message={message} />}
          onDelete={({ id }) => deleteMessage(id)}
        />
      )}
    </Screen>
  );
}
