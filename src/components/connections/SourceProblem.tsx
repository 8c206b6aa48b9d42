import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/i18n/format/time';
import { strings } from '@/i18n/strings';
import { useConnectionState, useTrafficSnapshot } from '@/runtime/hooks';

import { AppText } from '../controls/AppText';
import { CardContent, Divider } from '../controls/Card';
import { describeFailure, formatRetryCountdown } from './connectionPresentation';

const text = strings.connectionStatus;

/** Explains the active source's failure or silence, or renders nothing. */
export function SourceProblem() {
  const connection = useConnectionState();
  const { nowMs } = useTrafficSnapshot();
  const { status, lastSentenceAt, errorCause, errorText } = connection;
  if (errorCause !== null) {
    return (
      <Explanation {...describeFailure({ errorCause, errorText })}>
        <AppText variant="hint">{formatRetryCountdown(connection, nowMs)}</AppText>
      </Explanation>
    );
  }

  if (status !== 'stale') return null;
  const title =
    lastSentenceAt === null
      ? text.waitingTitle
      : text.formatNoData(formatDuration(nowMs - lastSentenceAt));
  return <Explanation title={title} hint={text.noDataHint} />;
}

interface ExplanationProps {
  title: string;
  hint: string;
  children?: ReactNode;
}

function Explanation({ title, hint, children }: ExplanationProps) {
  return (
    <>
      <CardContent>
        <View style={styles.explanation}>
          <AppText variant="control" color="caution">
            {title}
          </AppText>
          <AppText variant="hint" color="secondaryText">
            {hint}
          </AppText>
          {children}
        </View>
      </CardContent>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ explanation: { gap: 3 } });
