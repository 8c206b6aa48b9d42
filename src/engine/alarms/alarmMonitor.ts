import { createCollisionRule } from './rules/collision';
import { createCollisionImminentRule } from './rules/collisionImminent';
import { createConnectionLostRule } from './rules/connectionLost';
import { createDistressRule } from './rules/distress';
import { createGuardZoneRule } from './rules/guardZone';
import { createPositionExpiredRule } from './rules/positionExpired';
import { createTargetLostRule } from './rules/targetLost';
import { getNextPhase, TONE_BY_KIND, type AlarmPhase } from './soundPolicy';
import type { Alarm, AlarmEpisode, AlarmInput, AlarmKind, AlarmStatus } from './types';

export const SHORT_SILENCE_MS = 60_000;
export const LONG_SILENCE_MS = 600_000;

/** Lower is more urgent. */
const URGENCY_RANK: Record<AlarmKind, number> = {
  distress: 0,
  collisionImminent: 1,
  collision: 1,
  targetLost: 2,
  guardZone: 3,
  connectionLost: 4,
  positionExpired: 5,
};

interface AlarmState {
  episode: AlarmEpisode;
  phase: AlarmPhase;
}

interface AlarmMonitor {
  /** Runs every rule. Returns the alarms that this call raised. */
  updateAlarms(input: AlarmInput): Alarm[];
  /** Acknowledges the alarms on show, and keeps new ones quiet for at least `silenceMs`. */
  acknowledgeAlarms(silenceMs: number, nowMs: number): void;
  endSilence(): void;
  getStatus(): AlarmStatus;
}

export function createAlarmMonitor(): AlarmMonitor {
  // A feed can be minutes late, so only a distress beacon is worth reporting from one.
  const feedRules = [createDistressRule()];
  const deviceRules = [
    ...feedRules,
    createCollisionRule(),
    createCollisionImminentRule(),
    createTargetLostRule(),
    createGuardZoneRule(),
    createConnectionLostRule(),
    createPositionExpiredRule(),
  ];
  let states = new Map<string, AlarmState>();
  let silencedUntilMs: number | null = null;

  function isAcknowledged(kind: AlarmKind, mmsi: number): boolean {
    return states.get(getAlarmKey({ kind, mmsi }))?.phase === 'acknowledged';
  }

  function listVisibleStates(): AlarmState[] {
    return Array.from(states.values())
      .filter(isVisible)
      .sort((first, second) => compareUrgency(first.episode, second.episode));
  }

  return {
    updateAlarms(input) {
      const { nowMs, sourceType } = input.snapshot;
      if (silencedUntilMs !== null && nowMs >= silencedUntilMs) silencedUntilMs = null;
      const rules = sourceType === 'feed' ? feedRules : deviceRules;

      const nextStates = new Map<string, AlarmState>();
      const raisedAlarms: Alarm[] = [];
      for (const episode of rules.flatMap((applyRule) => applyRule(input, isAcknowledged))) {
        const key = getAlarmKey(episode);
        const previousState = states.get(key);
        if (previousState === undefined) raisedAlarms.push(episode);

        const phase = getNextPhase(
          previousState?.phase ?? 'pending',
          episode,
          input,
          silencedUntilMs !== null,
        );
        nextStates.set(key, { episode, phase });
      }
      states = nextStates;
      return raisedAlarms;
    },

    acknowledgeAlarms(silenceMs, nowMs) {
      for (const state of listVisibleStates()) {
        state.phase = state.phase === 'muted' ? 'acknowledgedWhileMuted' : 'acknowledged';
      }
      silencedUntilMs = Math.max(silencedUntilMs ?? nowMs, nowMs + silenceMs);
    },

    endSilence() {
      silencedUntilMs = null;
    },

    getStatus() {
      const visibleStates = listVisibleStates();
      const soundingState = visibleStates.find(({ phase }) => phase === 'sounding');
      return {
        alarms: visibleStates.map(({ episode }) => episode),
        tone: soundingState ? TONE_BY_KIND[soundingState.episode.kind] : null,
        silencedUntilMs,
      };
    },
  };
}

export function getAlarmKey({ kind, mmsi }: Pick<Alarm, 'kind' | 'mmsi'>): string {
  return `${kind}:${mmsi}`;
}

function isVisible({ phase, episode }: AlarmState): boolean {
  if (phase === 'pending' || phase === 'muted') return episode.isConditionMet;
  return phase === 'sounding';
}

/** An alarm that still holds comes before one that only waits for acknowledgement. */
function compareUrgency(first: AlarmEpisode, second: AlarmEpisode): number {
  return (
    Number(second.isConditionMet) - Number(first.isConditionMet) ||
    URGENCY_RANK[first.kind] - URGENCY_RANK[second.kind] ||
    getSortKey(first) - getSortKey(second)
  );
}

/** Orders alarms of one rank: by distance in the guard zone, otherwise by TCPA. */
function getSortKey({ kind, target }: Alarm): number {
  return (kind === 'guardZone' ? target.distanceNm : target?.tcpaMin) ?? 0;
}
