import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { memo, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import type { LoggedLine } from '@/engine/nmea/lineStatistics';
import { strings } from '@/i18n/strings';
import { CARD_PADDING, CONTROL_GAP } from '@/theme/metrics';

import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { Section } from '../controls/Card';
import { useCopyAction } from '../controls/useCopyAction';

const text = strings.diagnostics;

/** `recentLines` is oldest first, the order in which it is copied. */
export function RawLineLog({ recentLines }: { recentLines: readonly LoggedLine[] }) {
  const [pausedLines, setPausedLines] = useState<readonly LoggedLine[] | null>(null);
  const { isCopied, copyText } = useCopyAction();
  const isPaused = pausedLines !== null;
  const lines = pausedLines ?? recentLines;

  return (
    <Section title={text.rawLinesSection}>
      <View style={styles.actions}>
        <Button
          variant="tinted"
          icon={isPaused ? Play : Pause}
          title={isPaused ? text.resume : text.pause}
          onPress={() => setPausedLines(isPaused ? null : recentLines)}
          style={styles.action}
        />
        <Button
          variant="tinted"
          icon={isCopied ? Check : Copy}
          title={isCopied ? strings.common.copied : text.copy}
          disabled={lines.length === 0}
          onPress={() => copyText(lines.map((line) => line.text).join('\n'))}
          style={styles.action}
        />
      </View>
      <ScrollView horizontal>
        <View style={styles.lines}>
          {lines.length === 0 && (
            <AppText variant="hint" color="secondaryText">
              {text.noLines}
            </AppText>
          )}
          {lines.map((line) => <RawLine key={line.lineNumber} line={line} />).reverse()}
        </View>
      </ScrollView>
    </Section>
  );
}

const RawLine = memo(function RawLine({ line }: { line: LoggedLine }) {
  // Control and direction characters in noise would rearrange the display.
  const printableText = line.text.replace(/[^ -~]/g, '·');
  return (
    <AppText
      variant="footnote"
      color={line.isValid ? 'primaryText' : 'caution'}
      numberOfLines={1}
      style={styles.line}
    >
      {printableText}
    </AppText>
  );
});

const styles = StyleSheet.create({
  actions: { padding: CARD_PADDING, flexDirection: 'row', gap: CONTROL_GAP },
  action: { flex: 1 },
  lines: { padding: CARD_PADDING, gap: 3 },
  line: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
