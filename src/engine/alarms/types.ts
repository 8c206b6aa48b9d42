import type { DangerLimits } from '../collision/types';
import type { Target, TrafficSnapshot } from '../traffic/types';

export type Alarm =
  | {
      kind: 'collision' | 'collisionImminent' | 'targetLost' | 'guardZone';
      mmsi: number;
      target: Target;
    }
  /** `target` is null until the beacon sends a position. */
  | { kind: 'distress'; mmsi: number; target: Target | null }
  | { kind: 'connectionLost' | 'positionExpired'; mmsi: null; target: null };

export type AlarmKind = Alarm['kind'];

export type AlarmTone = 'distress' | 'collision' | 'caution';

/**
 * An open episode of one alarm. The alarm is raised when its rule first reports the episode, and
 * cleared when the rule stops reporting it.
 */
export type AlarmEpisode = Alarm & {
  /** False while the cause has gone but the rule waits before it re-arms. */
  readonly isConditionMet: boolean;
};

export type AlarmRule = (
  input: AlarmInput,
  isAcknowledged: (kind: AlarmKind, mmsi: number) => boolean,
) => AlarmEpisode[];

export interface AlarmSettings extends DangerLimits {
  staleMin: number;
  isGuardZoneEnabled: boolean;
  guardZoneNm: number;
}

export interface AlarmInput {
  snapshot: TrafficSnapshot;
  settings: AlarmSettings;
  connection: { isDown: boolean; lastSentenceAt: number | null };
  /** Null until the system has reported it. */
  hasWifi: boolean | null;
  /** When the app last returned to the foreground. */
  resumedAtMs?: number;
}

export interface AlarmStatus {
  /** Unacknowledged alarms that are sounding or whose condition is met, most urgent first. */
  readonly alarms: readonly Alarm[];
  /** The tone that should be playing, or null when nothing is audible. */
  readonly tone: AlarmTone | null;
  readonly silencedUntilMs: number | null;
}
