import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRootNavigation } from '@/navigation/routes';
import { useConnectionState, useRuntime, useSettings, useTrafficSnapshot } from '@/runtime/hooks';
import { TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/ThemeContext';
import { getSurfaceStyle, TONE_COLORS } from '@/theme/tones';

import { AppText } from '../controls/AppText';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { createTranslucentColor } from '../plot/plotStyles';
import { OwnPositionSheet } from './OwnPositionSheet';
import {
  listBeaconNotes,
  listConnectionNotes,
  listDeviceNotes,
  listOrientationNotes,
  listOwnShipNotes,
  type PlotNote,
} from './plotNoteList';

const NOTE_HEIGHT = 28;

/** Short notes over the foot of the plot. Without a centre, the plot's own message says the rest. */
export function PlotNotes({ hasCenter }: { hasCenter: boolean }) {
  const { stores } = useRuntime();
  const navigation = useRootNavigation();
  const snapshot = useTrafficSnapshot();
  const connection = useConnectionState();
  const settings = useSettings();
  const device = useStore(stores.device);
  const hasUnsavedChanges = useStore(stores.storage, (state) => state.hasUnsavedChanges);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const notes = [
    ...listBeaconNotes(snapshot),
    ...(hasCenter ? listConnectionNotes(connection, snapshot.nowMs) : []),
    ...(hasCenter ? listOwnShipNotes(snapshot, settings, connection.isDown) : []),
    ...listOrientationNotes(snapshot, settings),
    ...listDeviceNotes(device, hasUnsavedChanges),
  ];

  function handlePress({ action }: PlotNote): void {
    if (action?.type === 'ownPosition') setIsSheetOpen(true);
    if (action?.type === 'connections') navigation.navigate('Connections');
    if (action?.type === 'beacon') navigation.navigate('TargetDetail', { mmsi: action.mmsi });
  }

  return (
    <View style={styles.notes}>
      {notes.map((note) => (
        <NoteView
          key={note.action?.type ?? note.text}
          note={note}
          onPress={() => handlePress(note)}
        />
      ))}
      {isSheetOpen && <OwnPositionSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

function NoteView({ note: { text, tone, action }, onPress }: { note: PlotNote; onPress(): void }) {
  const { backgroundColor, borderColor } = getSurfaceStyle(tone, usePalette());
  const style = [
    styles.note,
    { borderColor, backgroundColor: createTranslucentColor(backgroundColor) },
  ];
  const { foreground } = TONE_COLORS[tone];
  const content = (
    <AppText variant="label" color={foreground}>
      {text}
    </AppText>
  );

  if (action === undefined) return <View style={[style, styles.passiveNote]}>{content}</View>;
  return (
    <Touchable
      label={text}
      hitSlop={(TOUCH_TARGET_SIZE - NOTE_HEIGHT) / 2}
      onPress={onPress}
      style={style}
    >
      {content}
      <Icon icon={ChevronRight} color={foreground} size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notes: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 4,
    pointerEvents: 'box-none',
  },
  note: {
    height: NOTE_HEIGHT,
    paddingHorizontal: 10,
    borderRadius: NOTE_HEIGHT / 2,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  passiveNote: { pointerEvents: 'none' },
});
