import Plus from 'lucide-react-native/icons/plus';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LocalNetworkNotice, NoWifiNotice } from '@/components/connections/ConnectionNotices';
import { SourceCard } from '@/components/connections/SourceCard';
import { Button } from '@/components/controls/Button';
import { Section } from '@/components/controls/Card';
import { EmptyState } from '@/components/controls/EmptyState';
import { IconButton } from '@/components/controls/IconButton';
import { Paragraph } from '@/components/controls/Paragraph';
import { SwipeDeleteList } from '@/components/controls/SwipeDeleteList';
import { DiagnosticsRow } from '@/components/diagnostics/DiagnosticsRow';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { BackButton, Screen } from '@/components/layout/Screen';
import { strings } from '@/i18n/strings';
import { navigateToTab, type RootScreenProps } from '@/navigation/routes';
import { useActiveProfile, useIsWifiMissing, useRuntime } from '@/runtime/hooks';
import type { ConnectionProfile } from '@/services/connection/types';

const text = strings.connections;

export function ConnectionsScreen({ navigation }: RootScreenProps<'Connections'>) {
  const { stores, source, permissions } = useRuntime();
  const { profiles, setActiveProfile, deleteProfile } = useStore(stores.profiles);
  const isWifiMissing = useIsWifiMissing();
  const isUnreachable = useStore(stores.connection, (state) => state.errorCause === 'unreachable');
  const isDeviceActive = useActiveProfile()?.sourceType === 'device';
  const [profileToDelete, setProfileToDelete] = useState<ConnectionProfile | null>(null);

  const openEditor = (profileId: string | null) =>
    navigation.navigate('ConnectionEditor', { profileId });

  function handleConnect({ id, sourceType }: ConnectionProfile): void {
    setActiveProfile(id);
    source.retryConnection();
    // The warning that the watch has stopped is a notification.
    if (sourceType === 'device') void permissions.requestPermissions(['notifications']);
    navigateToTab(navigation, 'Radar');
  }

  function handleConfirmDelete({ id }: ConnectionProfile): void {
    deleteProfile(id);
    setProfileToDelete(null);
  }

  return (
    <Screen
      title={text.title}
      leftAction={<BackButton />}
      rightAction={
        profiles.length > 0 && (
          <IconButton
            icon={Plus}
            iconSize={26}
            color="brand"
            label={text.add}
            onPress={() => openEditor(null)}
          />
        )
      }
      notice={isWifiMissing && <NoWifiNotice />}
    >
      {profiles.length === 0 ? (
        <EmptyState icon={Wifi} title={text.emptyTitle} hint={text.emptyHint}>
          <Button icon={Plus} title={text.add} onPress={() => openEditor(null)} />
        </EmptyState>
      ) : (
        <SwipeDeleteList
          items={profiles}
          header={isUnreachable && isDeviceActive ? <LocalNetworkNotice /> : undefined}
          renderItem={(profile) => (
            <SourceCard
              profile={profile}
              onConnect={() => handleConnect(profile)}
              onDisconnect={() => setActiveProfile(null)}
              onEdit={() => openEditor(profile.id)}
              onDelete={() => setProfileToDelete(profile)}
            />
          )}
          footer={
            <View style={styles.footer}>
              <Paragraph>{text.listHint}</Paragraph>
              <Section>
                <DiagnosticsRow />
              </Section>
            </View>
          }
          onDelete={setProfileToDelete}
        />
      )}
      {profileToDelete !== null && (
        <ConfirmSheet
          title={text.formatDeleteTitle(profileToDelete.name)}
          hint={profileToDelete.isActive ? text.deleteActiveHint : text.deleteHint}
          confirmTitle={text.confirmDelete}
          onConfirm={() => handleConfirmDelete(profileToDelete)}
          onCancel={() => setProfileToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: 20 } });
