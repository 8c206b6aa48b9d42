import { Section } from '@/components/controls/Card';
import { ValueRow } from '@/components/controls/ValueRow';
import { RawLineLog } from '@/components/diagnostics/RawLineLog';
import { BackButton, Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import type { TrafficSnapshot } from '@/engine/traffic/types';
import { formatInteger } from '@/i18n/en/grammar';
import { joinParts } from '@/i18n/format/text';
import { formatAge } from '@/i18n/format/time';
import { strings } from '@/i18n/strings';
import {
  useActiveProfile,
  useConnectionState,
  useRuntime,
  useTrafficSnapshot,
} from '@/runtime/hooks';

const text = strings.diagnostics;

export function DiagnosticsScreen() {
  const profile = useActiveProfile();
  const { status, isDown, errorText } = useConnectionState();
  const snapshot = useTrafficSnapshot();
  // Not in a store: it is built only for this screen, which renders on every snapshot.
  const summary = useRuntime().traffic.getLineSummary();
  const statusText = joinParts([
    strings.connectionStatus.names[status],
    isDown && strings.connectionStatus.lostTitle,
  ]);

  return (
    <Screen title={text.title} leftAction={<BackButton />}>
      <ScrollContent>
        <Section title={text.dataSection}>
          <ValueRow
            label={text.source}
            value={profile?.name ?? strings.connectionStatus.noSource}
          />
          <ValueRow
            label={text.status}
            value={statusText}
            valueColor={isDown ? 'caution' : undefined}
          />
          {errorText !== null && <ValueRow label={text.lastError} value={errorText} />}
          <ValueRow label={text.linesPerSecond} value={summary.linesPerSecond.toFixed(1)} />
          <ValueRow label={text.lineCount} value={formatInteger(summary.lineCount)} />
          <ErrorCountRow label={text.checksumErrors} count={summary.checksumErrorCount} />
          <ErrorCountRow label={text.formatErrors} count={summary.formatErrorCount} />
          <ErrorCountRow label={text.overlongLines} count={summary.overlongLineCount} />
        </Section>
        <Section title={text.ownShipSection}>
          <ValueRow label={text.position} value={describePosition(snapshot)} />
          <ValueRow label={text.heading} value={describeHeading(snapshot)} />
        </Section>
        {summary.sentenceCounts.length > 0 && (
          <Section title={text.sentencesSection}>
            {summary.sentenceCounts.map(({ sentenceType, count }) => (
              <ValueRow
                key={sentenceType}
                label={joinParts([sentenceType, text.sentenceMeanings[sentenceType]])}
                value={formatInteger(count)}
              />
            ))}
          </Section>
        )}
        <RawLineLog recentLines={summary.recentLines} />
      </ScrollContent>
    </Screen>
  );
}

function ErrorCountRow({ label, count }: { label: string; count: number }) {
  return (
    <ValueRow
      label={label}
      value={formatInteger(count)}
      valueColor={count > 0 ? 'caution' : undefined}
    />
  );
}

function describePosition({ nowMs, ownShip }: TrafficSnapshot): string {
  if (ownShip.source === 'none') return ownShip.isFixExpired ? text.expired : text.notReceived;
  const ageText = ownShip.source !== 'manual' && formatAge(nowMs - ownShip.updatedAt);
  return joinParts([strings.ownPosition.sources[ownShip.source], ageText]);
}

function describeHeading({ nowMs, ownShip: { headingUpdatedAtMs } }: TrafficSnapshot): string {
  return headingUpdatedAtMs === null ? text.notReceived : formatAge(nowMs - headingUpdatedAtMs);
}
