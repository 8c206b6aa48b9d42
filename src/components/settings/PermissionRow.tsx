import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { strings } from '@/i18n/strings';
import { useRuntime } from '@/runtime/hooks';
import type { PermissionStatus } from '@/services/types';
import type { PermissionName } from '@/store/appStores';
import { CARD_PADDING } from '@/theme/metrics';
import type { Tone } from '@/theme/tones';

import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { IconTile } from '../controls/Tile';

const text = strings.permissions;
const ICONS = { location: MapPin, notifications: Bell, exactAlarms: AlarmClock };
const TONE_BY_STATUS: Record<PermissionStatus, Tone> = {
  granted: 'brand',
  requestable: 'neutral',
  blocked: 'caution',
};

export function PermissionRow({ name }: { name: PermissionName }) {
  const { stores, services, permissions } = useRuntime();
  const status = useStore(stores.device, (state) => state.permissions[name]);
  const { title, hint } = text[name];

  return (
    <View>
      <Row
        tile={<IconTile icon={ICONS[name]} tone={TONE_BY_STATUS[status]} />}
        title={title}
        hint={hint}
      >
        {status === 'requestable' ? (
          <Button
            variant="tinted"
            title={text.request}
            label={text.formatLabel(title, text.request)}
            onPress={() => void permissions.requestPermissions([name])}
          />
        ) : (
          <AppText
            variant="control"
            color={status === 'granted' ? 'brand' : 'caution'}
            aria-label={text.formatLabel(title, text[status])}
          >
            {text[status]}
          </AppText>
        )}
      </Row>
      {status === 'blocked' && (
        <Button
          variant="tinted"
          title={strings.common.openSettings}
          label={text.formatLabel(title, strings.common.openSettings)}
          onPress={() => void services.openSystemSettings()}
          style={styles.settingsButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  settingsButton: { marginHorizontal: CARD_PADDING, marginBottom: CARD_PADDING },
});
