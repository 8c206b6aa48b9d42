import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import Router from 'lucide-react-native/icons/router';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { joinParts } from '@/i18n/format/text';
import { strings } from '@/i18n/strings';
import { useConnectionState } from '@/runtime/hooks';
import type { ConnectionProfile } from '@/services/connection/types';
import { CARD_PADDING } from '@/theme/metrics';

import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { Card, Divider } from '../controls/Card';
import { IconButton } from '../controls/IconButton';
import { IconTile } from '../controls/Tile';
import { Touchable } from '../controls/Touchable';
import { formatEndpoint } from './connectionPresentation';
import { SourceProblem } from './SourceProblem';
import { StatusDot } from './StatusDot';

const text = strings.connections;

interface SourceCardProps {
  profile: ConnectionProfile;
  onConnect(): void;
  onDisconnect(): void;
  onEdit(): void;
  onDelete(): void;
}

export function SourceCard({
  profile,
  onConnect,
  onDisconnect,
  onEdit,
  onDelete,
}: SourceCardProps) {
  const connection = useConnectionState();
  const { name, isActive, sourceType } = profile;
  const status = isActive ? connection.status : 'idle';
  const statusText = joinParts([isActive && text.active, strings.connectionStatus.names[status]]);
  const activeTone = status === 'stale' || status === 'error' ? 'caution' : 'brand';
  const tone = isActive ? activeTone : 'neutral';

  return (
    <Card tone={tone}>
      <View style={styles.row}>
        <Touchable
          label={text.formatConnectLabel(name)}
          accessibilityHint={`${formatEndpoint(profile)}, ${statusText}`}
          onPress={onConnect}
          style={styles.summary}
        >
          <IconTile icon={sourceType === 'feed' ? Globe : Router} tone={tone} />
          <View style={styles.texts}>
            <AppText variant="strong">{name}</AppText>
            <AppText variant="hint" color="secondaryText">
              {formatEndpoint(profile)}
            </AppText>
            <View style={styles.status}>
              <StatusDot status={status} />
              <AppText variant="hint" color={isActive ? 'primaryText' : 'secondaryText'}>
                {statusText}
              </AppText>
            </View>
          </View>
        </Touchable>
        <IconButton
          icon={Pencil}
          iconSize={18}
          color="secondaryText"
          label={text.formatEditLabel(name)}
          onPress={onEdit}
        />
        <IconButton
          icon={Trash}
          iconSize={18}
          color="secondaryText"
          label={text.formatDeleteLabel(name)}
          onPress={onDelete}
        />
      </View>
      {isActive && (
        <>
          <Divider />
          <SourceProblem />
          <Button variant="plain" title={text.disconnect} onPress={onDisconnect} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    paddingLeft: CARD_PADDING,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1, gap: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
