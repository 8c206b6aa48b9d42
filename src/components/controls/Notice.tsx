import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING } from '@/theme/metrics';
import type { Tone } from '@/theme/tones';

import { Card } from './Card';
import { Row } from './Row';
import { IconTile } from './Tile';

export interface NoticeContent {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  hint: string;
}

export function Notice({
  icon,
  tone,
  title,
  hint,
  children,
}: NoticeContent & { children?: ReactNode }) {
  return (
    <Card aria-live="polite">
      <Row tile={<IconTile icon={icon} tone={tone} />} title={title} hint={hint} />
      {children && <View style={styles.footer}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
});
