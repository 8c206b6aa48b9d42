import { isStationary, isUnderWay } from '../geo/motion';
import { findAlarmPreset } from './alarmPresets';
import { isImminentApproach } from './rules/collisionImminent';
import type { AlarmEpisode, AlarmInput, AlarmKind, AlarmTone } from './types';

const SILENCE_OVERRIDE_CPA_NM = 0.1;

export const TONE_BY_KIND: Record<AlarmKind, AlarmTone> = {
  distress: 'distress',
  collisionImminent: 'collision',
  collision: 'collision',
  targetLost: 'caution',
  guardZone: 'caution',
  connectionLost: 'caution',
  positionExpired: 'caution',
};

export type AlarmPhase =
  /** Waits for a silence to end, or for its cause to hold again. */
  | 'pending'
  | 'sounding'
  | 'acknowledged'
  /** A stationary vessel in the Harbour preset. */
  | 'muted'
  /** Sounds after all if the vessel gets under way. */
  | 'acknowledgedWhileMuted';

export function getNextPhase(
  phase: AlarmPhase,
  episode: AlarmEpisode,
  input: AlarmInput,
  isSilenced: boolean,
): AlarmPhase {
  const hasGotUnderWay =
    phase === 'acknowledgedWhileMuted' &&
    episode.target !== null &&
    isUnderWay(episode.target.report);
  if (phase !== 'pending' && phase !== 'muted' && !hasGotUnderWay) return phase;
  if (isMutedInHarbour(episode, input)) return 'muted';
  return shouldStartSound(episode, input, isSilenced) ? 'sounding' : 'pending';
}

function isMutedInHarbour({ kind, target }: AlarmEpisode, { settings }: AlarmInput): boolean {
  if (kind === 'distress' || target === null) return false;
  return isStationary(target.report) && findAlarmPreset(settings) === 'harbour';
}

function shouldStartSound(
  { kind, target, isConditionMet }: AlarmEpisode,
  { snapshot }: AlarmInput,
  isSilenced: boolean,
): boolean {
  if (!isConditionMet || snapshot.sourceType === 'feed') return false;
  if (!isSilenced || kind === 'distress') return true;
  return target !== null && isImminentApproach(target, SILENCE_OVERRIDE_CPA_NM);
}
