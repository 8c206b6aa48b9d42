import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/controls/Button';
import { Section } from '@/components/controls/Card';
import { DevicePresetRow } from '@/components/editor/DevicePresetRow';
import { DiscardGuard } from '@/components/editor/DiscardGuard';
import {
  applyDevicePreset,
  createProfileForm,
  validateProfileForm,
} from '@/components/editor/profileForm';
import { ProfileFormFields } from '@/components/editor/ProfileFormFields';
import { SourceTestPanel } from '@/components/editor/SourceTestPanel';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { strings } from '@/i18n/strings';
import type { RootScreenProps } from '@/navigation/routes';
import { useRuntime } from '@/runtime/hooks';

export function ConnectionEditorScreen({ navigation, route }: RootScreenProps<'ConnectionEditor'>) {
  const { profiles, addProfile, updateProfile } = useStore(useRuntime().stores.profiles);
  const profile = profiles.find(({ id }) => id === route.params.profileId);
  const initialForm = createProfileForm(profile);
  const [form, setForm] = useState(initialForm);
  const [lastAttempt, setLastAttempt] = useState<'none' | 'test' | 'save'>('none');
  const [isSaved, setIsSaved] = useState(false);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  const { endpoint, fields, errors } = validateProfileForm(form);
  const errorsByAttempt = {
    none: {},
    test: { host: errors.host, port: errors.port },
    save: errors,
  };

  // Leaves after the render that has switched the discard guard off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function handleSave(): void {
    setLastAttempt('save');
    if (fields === null) {
      if (errors.name) scrollViewRef.current?.scrollTo({ y: 0 });
      else scrollViewRef.current?.scrollToEnd();
      return;
    }
    if (profile) updateProfile(profile.id, fields);
    else addProfile(fields);
    setIsSaved(true);
  }

  function handleTestPress(): void {
    Keyboard.dismiss();
    setLastAttempt('test');
  }

  return (
    <Screen
      title={profile ? strings.editor.editTitle : strings.editor.newTitle}
      leftAction={
        <Button variant="plain" title={strings.common.cancel} onPress={() => navigation.goBack()} />
      }
      rightAction={
        <Button
          variant="plain"
          title={strings.common.save}
          disabled={isSaved}
          onPress={handleSave}
        />
      }
    >
      <ScrollContent ref={scrollViewRef}>
        <Section>
          <DevicePresetRow onSelect={(preset) => setForm(applyDevicePreset(form, preset))} />
        </Section>
        <ProfileFormFields form={form} errors={errorsByAttempt[lastAttempt]} onChange={setForm} />
        <SourceTestPanel
          key={JSON.stringify(endpoint)}
          endpoint={endpoint}
          onTestPress={handleTestPress}
          onResultLayout={() => scrollViewRef.current?.scrollToEnd()}
        />
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={!isSaved && !shallow(form, initialForm)} />
    </Screen>
  );
}
