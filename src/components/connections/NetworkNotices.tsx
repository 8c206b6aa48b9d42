import Shield from 'lucide-react-native/icons/shield';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { strings } from '@/i18n/strings';
import { useRuntime } from '@/runtime/hooks';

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
