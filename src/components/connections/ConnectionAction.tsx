import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n/strings';
import { useRootNavigation } from '@/navigation/routes';
import { useConnectionState, useRuntime, useTrafficSnapshot } from '@/runtime/hooks';

import { Button } from '../controls/Button';
import { Paragraph } from '../controls/Paragraph';
import { formatRetryCountdown } from './connectionPresentation';

/** What the user can do about missing data: choose a source, or retry a connection that is down. */
export function ConnectionAction() {
  const { source } = useRuntime();
  const navigation = useRootNavigation();
  const connection = useConnectionState();
  const { nowMs } = useTrafficSnapshot();

  if (connection.status === 'idle') {
    return (
      <Button
        title={strings.connectionStatus.chooseSource}
        onPress={() => navigation.navigate('Connections')}
      />
    );
  }
  if (!connection.isDown) return null;
  return (
    <View style={styles.retry}>
      <Button title={strings.connectionStatus.retryNow} onPress={source.retryConnection} />
      <Paragraph>{formatRetryCountdown(connection, nowMs)}</Paragraph>
    </View>
  );
}

const styles = StyleSheet.create({ retry: { alignItems: 'center', gap: 6 } });
