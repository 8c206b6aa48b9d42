import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';

import { strings } from '@/i18n/strings';
import { useSetting, useTrafficSnapshot } from '@/runtime/hooks';

import { Section } from '../controls/Card';
import { Paragraph } from '../controls/Paragraph';
import { LinkRow } from '../controls/Row';
import { BottomSheet } from '../layout/BottomSheet';
import { ManualPositionForm } from '../settings/ManualPositionForm';
import { PermissionRow } from '../settings/PermissionRow';
import { SettingSwitch } from '../settings/SettingSwitch';
import { useCenterOnTraffic } from './useCenterOnTraffic';
import { useIsWaitingForPhoneFix } from './useIsWaitingForPhoneFix';

const text = strings.ownPosition;

/** The ways to give the radar a centre when the source has no own position. */
export function OwnPositionSheet({ onClose }: { onClose(): void }) {
  const hasTargets = useTrafficSnapshot().targets.length > 0;
  const isPhoneGpsEnabled = useSetting('isPhoneGpsEnabled');
  const isWaitingForPhoneFix = useIsWaitingForPhoneFix();
  const centerOnTraffic = useCenterOnTraffic();
  const [isEnteringPosition, setIsEnteringPosition] = useState(false);

  function handleCenterOnTraffic(): void {
    centerOnTraffic();
    onClose();
  }

  return (
    <BottomSheet title={text.sheetTitle} onClose={onClose}>
      {isWaitingForPhoneFix && <Paragraph color="caution">{text.waitingForPhoneGps}</Paragraph>}
      {isEnteringPosition ? (
        <ManualPositionForm onSaved={onClose} />
      ) : (
        <Section>
          <SettingSwitch name="isPhoneGpsEnabled" />
          {isPhoneGpsEnabled && <PermissionRow name="location" />}
          <LinkRow
            icon={MapPin}
            title={text.enterPosition}
            hint={strings.settings.manualPositionHint}
            onPress={() => setIsEnteringPosition(true)}
          />
          <LinkRow
            icon={Crosshair}
            title={text.centerOnTraffic}
            hint={text.centerOnTrafficHint}
            disabled={!hasTargets}
            onPress={handleCenterOnTraffic}
          />
        </Section>
      )}
    </BottomSheet>
  );
}
