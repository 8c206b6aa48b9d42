import Ship from 'lucide-react-native/icons/ship';
import { StyleSheet, View } from 'react-native';

import { ConnectionAction } from '@/components/connections/ConnectionAction';
import {
  describeMissingData,
  getNoDataSinceMs,
} from '@/components/connections/connectionPresentation';
import { NoDataNotice } from '@/components/connections/ConnectionNotices';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/controls/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TargetList } from '@/components/targets/TargetList';
import { strings } from '@/i18n/strings';
import { useRootNavigation } from '@/navigation/routes';
import { useConnectionState, useTrafficSnapshot } from '@/runtime/hooks';
import { CONTENT_COLUMN_STYLE, SCREEN_PADDING } from '@/theme/metrics';

export function TargetsScreen() {
  const noDataSinceMs = getNoDataSinceMs(useConnectionState());
  return (
    <Screen
      title={strings.tabs.Targets}
      notice={noDataSinceMs !== null && <NoDataNotice lastSentenceAt={noDataSinceMs} />}
    >
      <TargetsContent />
    </Screen>
  );
}

function TargetsContent() {
  const navigation = useRootNavigation();
  const missingData = describeMissingData(useConnectionState());
  const { targets } = useTrafficSnapshot();

  if (missingData !== null) {
    return (
      <EmptyState {...missingData}>
        <ConnectionAction />
      </EmptyState>
    );
  }
  if (targets.length === 0) {
    return (
      <EmptyState icon={Ship} title={strings.targets.emptyTitle} hint={strings.targets.emptyHint}>
        <Button
          variant="tinted"
          title={strings.diagnostics.title}
          onPress={() => navigation.navigate('Diagnostics')}
        />
      </EmptyState>
    );
  }
  return (
    <View style={styles.list}>
      <TargetList
        hasControls
        onPressTarget={({ mmsi }) => navigation.navigate('TargetDetail', { mmsi })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    ...CONTENT_COLUMN_STYLE,
    flex: 1,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SCREEN_PADDING,
  },
});
