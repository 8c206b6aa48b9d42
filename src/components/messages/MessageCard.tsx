import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import type { SafetyMessage } from '@/engine/messages/safetyMessages';
import { findTarget } from '@/engine/traffic/trafficSnapshot';
import { joinLabelParts } from '@/i18n/format/text';
import { strings } from '@/i18n/strings';
import { useFocusedStore, useRuntime } from '@/runtime/hooks';
import { CARD_PADDING, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import type { Palette } from '@/theme/palettes';
import { useStyles } from '@/theme/ThemeContext';

import { AppText } from '../controls/AppText';
import { Card } from '../controls/Card';
import { IconButton } from '../controls/IconButton';
import { Row } from '../controls/Row';
import { IconTile } from '../controls/Tile';
import { Touchable } from '../controls/Touchable';
import { formatMessageDetails, formatSender, getMessageTone } from './messagePresentation';

const text = strings.messages;

export function MessageCard({ message }: { message: SafetyMessage }) {
  const { stores } = useRuntime();
  const styles = useStyles(createStyles);
  const ownMmsi = useFocusedStore(stores.traffic, ({ ownShip }) => ownShip.mmsi);
  const currentName = useFocusedStore(
    stores.traffic,
    (snapshot) => findTarget(snapshot, message.sourceMmsi)?.staticData.name ?? null,
  );
  const { markMessageRead, deleteMessage } = stores.messages.getState();
  const { id, read, repeatCount } = message;
  const sender = formatSender(message, currentName);
  const details = formatMessageDetails(message, ownMmsi);
  const tone = getMessageTone(message);

  return (
    <Card>
      <Touchable
        label={joinLabelParts([!read && text.unread, sender, details, message.text])}
        accessibilityHint={read ? undefined : text.markRead}
        onPress={() => markMessageRead(id)}
      >
        <Row
          tile={<IconTile icon={tone === 'alarm' ? LifeBuoy : RadioTower} tone={tone} />}
          title={sender}
          hint={details}
        >
          <View style={styles.deleteButtonSpace} />
        </Row>
        {!read && <View style={styles.unreadDot} />}
        <View style={styles.body}>
          <AppText variant="body" color={message.text === '' ? 'secondaryText' : 'primaryText'}>
            {message.text === '' ? text.noText : message.text}
          </AppText>
          {repeatCount > 1 && (
            <AppText variant="hint" color="secondaryText">
              {text.formatRepeatCount(repeatCount)}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon={Trash}
        iconSize={18}
        color="secondaryText"
        label={text.formatDeleteLabel(sender)}
        onPress={() => deleteMessage(id)}
        style={styles.deleteButton}
      />
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    body: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING, gap: 6 },
    unreadDot: {
      position: 'absolute',
      top: 9,
      left: 9,
      width: 14,
      height: 14,
      borderRadius: 7,
      borderWidth: 2,
      borderColor: palette.cardBackground,
      backgroundColor: palette.brand,
    },
    deleteButton: { position: 'absolute', top: 8, right: 0 },
    deleteButtonSpace: { width: TOUCH_TARGET_SIZE / 3 },
  });
