import Info from 'lucide-react-native/icons/info';
import Siren from 'lucide-react-native/icons/siren';
import { useStore } from 'zustand';

import { AlarmPresetControl } from '@/components/alarms/AlarmPresetControl';
import { CardContent, Section } from '@/components/controls/Card';
import { LinkRow } from '@/components/controls/Row';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { NumericSettingRow } from '@/components/settings/NumericSettingRow';
import { OwnShipSection } from '@/components/settings/OwnShipSection';
import { PermissionRow } from '@/components/settings/PermissionRow';
import { SettingSwitch } from '@/components/settings/SettingSwitch';
import { SourceSection } from '@/components/settings/SourceSection';
import { strings } from '@/i18n/strings';
import { useRootNavigation } from '@/navigation/routes';
import { useRuntime, useSetting } from '@/runtime/hooks';

const text = strings.settings;

export function SettingsScreen() {
  const { stores } = useRuntime();
  const navigation = useRootNavigation();
  const isGuardZoneEnabled = useSetting('isGuardZoneEnabled');
  const exactAlarmsStatus = useStore(stores.device, (state) => state.permissions.exactAlarms);

  return (
    <Screen title={strings.tabs.Settings}>
      <ScrollContent>
        <SourceSection />
        <Section title={text.alarmSection}>
          <CardContent>
            <AlarmPresetControl />
          </CardContent>
          <NumericSettingRow name="cpaAlarmNm" />
          <NumericSettingRow name="tcpaLimitMin" />
          <SettingSwitch name="isSoundEnabled" />
          <LinkRow
            icon={Siren}
            title={text.testAlarm}
            hint={text.testAlarmHint}
            onPress={() => stores.alarms.setState({ isTestActive: true })}
          />
        </Section>
        <Section title={text.watchSection}>
          <SettingSwitch name="isKeepAwakeEnabled" />
          <SettingSwitch name="isBackgroundWatchEnabled" />
          <SettingSwitch name="isGuardZoneEnabled" />
          {isGuardZoneEnabled && <NumericSettingRow name="guardZoneNm" />}
        </Section>
        <Section title={text.radarSection}>
          <SettingSwitch name="hideSlow" />
          <NumericSettingRow name="slowThresholdKn" />
          <NumericSettingRow name="staleMin" />
          <SettingSwitch name="showDangerSectors" />
          <SettingSwitch name="showTrails" />
        </Section>
        <OwnShipSection />
        <DisplaySection />
        <Section title={strings.permissions.section}>
          <PermissionRow name="location" />
          <PermissionRow name="notifications" />
          {exactAlarmsStatus !== 'granted' && <PermissionRow name="exactAlarms" />}
        </Section>
        <Section>
          <LinkRow
            icon={Info}
            title={strings.about.title}
            hint={text.aboutHint}
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
