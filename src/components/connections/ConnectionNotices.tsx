import Clock from 'lucide-react-native/icons/clock';
import Shield from 'lucide-react-native/icons/shield';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { formatDuration } from '@/i18n/format/time';
import { strings } from '@/i18n/strings';
import { useIsWifiMissing, useRuntime, useTrafficSnapshot } from '@/runtime/hooks';

import { Button } from '../controls/Button';
import { Notice } from '../controls/Notice';

const text = strings.connections;

export function NoWifiNotice() {
  return <Notice icon={WifiOff} tone="caution" title={text.noWifiTitle} hint={text.noWifiHint} />;
}

export function LocalNetworkNotice() {
  const { services } = useRuntime();
  return (
    <Notice
      icon={Shield}
      tone="caution"
      title={text.localNetworkTitle}
      hint={text.localNetworkHint}
    >
      <Button
        variant="tinted"
        title={strings.common.openSettings}
        onPress={() => void services.openSystemSettings()}
      />
    </Notice>
  );
}

/** `hint` says what the loss means for the screen that shows the notice. */
export function ConnectionLostNotice({ hint }: { hint: string }) {
  return (
    <Notice icon={Unplug} tone="caution" title={strings.connectionStatus.lostTitle} hint={hint} />
  );
}

export function NoDataNotice({ lastSentenceAt }: { lastSentenceAt: number }) {
  const { nowMs } = useTrafficSnapshot();
  const title = strings.connectionStatus.formatNoData(formatDuration(nowMs - lastSentenceAt));
  const hint = useIsWifiMissing() ? text.noWifiHint : strings.connectionStatus.lostHint;
  return <Notice icon={Clock} tone="caution" title={title} hint={hint} />;
}
