import Plug from 'lucide-react-native/icons/plug';
import Unplug from 'lucide-react-native/icons/unplug';
import Wifi from 'lucide-react-native/icons/wifi';

import { MS_PER_SECOND } from '@/engine/units';
import { joinParts } from '@/i18n/format/text';
import { strings } from '@/i18n/strings';
import type {
  ConnectionFailure,
  ConnectionState,
  SourceEndpoint,
} from '@/services/connection/types';

import type { NoticeContent } from '../controls/Notice';

const text = strings.connectionStatus;

export function formatEndpoint({
  protocol,
  host,
  port,
}: Omit<SourceEndpoint, 'sourceType'>): string {
  const address = host === null ? strings.connections.formatPort(port) : `${host}:${port}`;
  return joinParts([strings.connections.protocols[protocol], address]);
}

export function formatRetryCountdown({ retryAtMs }: ConnectionState, nowMs: number): string {
  if (retryAtMs === null) return text.retrying;
  return text.formatRetryCountdown(Math.max(1, Math.floor((retryAtMs - nowMs) / MS_PER_SECOND)));
}

/** The library's own message is shown only when its cause is not recognised. */
export function describeFailure({ errorCause, errorText }: ConnectionFailure): {
  title: string;
  hint: string;
} {
  const { title, advice } = text.errors[errorCause];
  return {
    title,
    hint: errorCause === 'unknown' && errorText ? `${advice} (${errorText})` : advice,
  };
}

/** The time of the last sentence of a source that has paused without being down, else null. */
export function getNoDataSinceMs({
  status,
  isDown,
  lastSentenceAt,
}: ConnectionState): number | null {
  return status === 'receiving' || isDown ? null : lastSentenceAt;
}

/** Explains why there is no current traffic to show. Returns null when the source is delivering. */
export function describeMissingData(connection: ConnectionState): NoticeContent | null {
  const { status, isDown, lastSentenceAt, errorCause } = connection;
  if (status === 'idle')
    return { icon: Wifi, tone: 'brand', title: text.noSourceTitle, hint: text.noSourceHint };
  if (status === 'connecting')
    return { icon: Plug, tone: 'brand', title: text.connectingTitle, hint: text.connectingHint };
  if (isDown && lastSentenceAt !== null)
    return { icon: Unplug, tone: 'caution', title: text.lostTitle, hint: text.lostHint };
  if (errorCause !== null)
    return {
      icon: Unplug,
      tone: 'caution',
      title: text.failedTitle,
      hint: text.errors[errorCause].advice,
    };
  if (lastSentenceAt === null)
    return { icon: Plug, tone: 'brand', title: text.waitingTitle, hint: text.waitingHint };
  return null;
}
