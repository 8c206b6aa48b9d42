import Activity from 'lucide-react-native/icons/activity';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n/strings';
import { useRuntime } from '@/runtime/hooks';
import { SOURCE_TEST_DURATION_MS, type SourceTestResult } from '@/services/connection/sourceTest';
import type { SourceEndpoint } from '@/services/connection/types';
import type { Palette } from '@/theme/palettes';
import { useStyles } from '@/theme/ThemeContext';

import { LocalNetworkNotice } from '../connections/ConnectionNotices';
import { Button } from '../controls/Button';
import { Notice } from '../controls/Notice';
import { describeSourceTest } from './sourceTestPresentation';

interface SourceTestPanelProps {
  /** Null while the address is invalid. Remount the panel when it changes. */
  endpoint: SourceEndpoint | null;
  onTestPress(): void;
  onResultLayout(): void;
}

export function SourceTestPanel({ endpoint, onTestPress, onResultLayout }: SourceTestPanelProps) {
  const { source } = useRuntime();
  const styles = useStyles(createStyles);
  const [result, setResult] = useState<SourceTestResult | null>(null);
  const cancelTestRef = useRef<(() => void) | null>(null);
  useEffect(() => () => cancelTestRef.current?.(), []);
  const isRunning = result !== null && !result.isFinished;

  function handleStart(): void {
    onTestPress();
    if (endpoint !== null) cancelTestRef.current = source.testSource(endpoint, setResult);
  }

  function handleStop(): void {
    cancelTestRef.current?.();
    setResult(null);
  }

  return (
    <>
      <Button
        variant="tinted"
        icon={Activity}
        title={isRunning ? strings.sourceTest.stop : strings.sourceTest.start}
        onPress={isRunning ? handleStop : handleStart}
      />
      {result !== null && endpoint !== null && (
        <View onLayout={onResultLayout} style={styles.result}>
          <Notice {...describeSourceTest(result, endpoint.protocol)}>
            {isRunning && (
              <View
                role="progressbar"
                aria-label={strings.sourceTest.listening}
                style={styles.track}
              >
                <View
                  style={[
                    styles.progress,
                    { width: `${(100 * result.elapsedMs) / SOURCE_TEST_DURATION_MS}%` },
                  ]}
                />
              </View>
            )}
          </Notice>
          {result.failure?.errorCause === 'unreachable' && endpoint.sourceType === 'device' && (
            <LocalNetworkNotice />
          )}
        </View>
      )}
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    result: { gap: 10 },
    track: { borderRadius: 2, backgroundColor: palette.controlBackground, overflow: 'hidden' },
    progress: { height: 4, backgroundColor: palette.brand },
  });
