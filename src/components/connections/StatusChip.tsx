import { StyleSheet } from 'react-native';

import { strings } from '@/i18n/strings';
import { useRootNavigation } from '@/navigation/routes';
import { useActiveProfile, useConnectionState } from '@/runtime/hooks';
import { useLayout } from '@/theme/useLayout';

import { AppText } from '../controls/AppText';
import { Pill } from '../controls/Pill';
import { StatusDot } from './StatusDot';

export function StatusChip() {
  const navigation = useRootNavigation();
  const { status } = useConnectionState();
  const { isCompact } = useLayout();
  const profile = useActiveProfile();
  const statusText =
    profile === null ? strings.connectionStatus.noSource : strings.connectionStatus.names[status];

  return (
    <Pill
      label={strings.radar.formatStatusLabel(statusText)}
      onPress={() => navigation.navigate('Connections')}
      style={styles.chip}
    >
      <StatusDot status={status} />
      <AppText variant="control">{statusText}</AppText>
      {profile !== null && !isCompact && (
        <AppText variant="hint" color="secondaryText" numberOfLines={1} style={styles.name}>
          {profile.name}
        </AppText>
      )}
    </Pill>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, maxWidth: 240 },
  name: { flexShrink: 1 },
});
