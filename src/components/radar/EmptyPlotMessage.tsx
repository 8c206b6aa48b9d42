import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n/strings';
import { useConnectionState, useTrafficSnapshot } from '@/runtime/hooks';
import { useLayout } from '@/theme/useLayout';

import { ConnectionAction } from '../connections/ConnectionAction';
import { describeMissingData } from '../connections/connectionPresentation';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { useSetSwitchSetting } from '../settings/useSetSwitchSetting';
import { OwnPositionSheet } from './OwnPositionSheet';
import { useCenterOnTraffic } from './useCenterOnTraffic';
import { useIsWaitingForPhoneFix } from './useIsWaitingForPhoneFix';

const text = strings.ownPosition;

/** Says why the plot has no centre, and what to do about it. */
export function EmptyPlotMessage() {
  const connection = useConnectionState();
  const { nowMs } = useTrafficSnapshot();
  const missingData = describeMissingData(connection);
  if (missingData !== null) {
    return (
      <Message
        title={missingData.title}
        hint={missingData.hint}
        isWarning={missingData.tone === 'caution'}
      >
        <ConnectionAction />
      </Message>
    );
  }

  // The first sentences, which may hold a fix, reach the snapshot only at the next refresh.
  const isSnapshotCurrent = nowMs >= (connection.lastSentenceAt ?? 0);
  return isSnapshotCurrent ? <UnknownPositionMessage /> : null;
}

function UnknownPositionMessage() {
  const { sourceType, targets } = useTrafficSnapshot();
  const centerOnTraffic = useCenterOnTraffic();
  const setPhoneGpsEnabled = useSetSwitchSetting('isPhoneGpsEnabled');
  const isWaitingForPhoneFix = useIsWaitingForPhoneFix();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleUsePhoneGps(): void {
    setPhoneGpsEnabled(true);
    // The sheet shows the permission's state, and goes with this message when a fix arrives.
    setIsSheetOpen(true);
  }

  const hint = isWaitingForPhoneFix
    ? text.waitingForPhoneGps
    : text.formatUnknownHint(targets.length);
  return (
    <Message title={text.unknown} hint={hint} isWarning>
      <View>
        {sourceType === 'feed' && (
          <Button
            title={text.centerOnTraffic}
            disabled={targets.length === 0}
            onPress={centerOnTraffic}
          />
        )}
        {sourceType === 'device' && !isWaitingForPhoneFix && (
          <Button title={text.usePhoneGps} onPress={handleUsePhoneGps} />
        )}
        <Button variant="plain" title={text.otherOptions} onPress={() => setIsSheetOpen(true)} />
      </View>
      {isSheetOpen && <OwnPositionSheet onClose={() => setIsSheetOpen(false)} />}
    </Message>
  );
}

interface MessageProps {
  title: string;
  hint: string;
  isWarning: boolean;
  children: ReactNode;
}

function Message({ title, hint, isWarning, children }: MessageProps) {
  const { isCompact } = useLayout();
  return (
    <View style={styles.message}>
      <View>
        <AppText
          role="heading"
          variant={isCompact ? 'button' : 'boldTitle'}
          color={isWarning ? 'caution' : 'primaryText'}
          style={styles.text}
        >
          {title}
        </AppText>
        <AppText variant="hint" color="secondaryText" style={styles.text}>
          {hint}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { position: 'absolute', width: 216, alignItems: 'center', gap: 12 },
  text: { marginTop: 2, textAlign: 'center' },
});
