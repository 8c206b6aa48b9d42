import { isStationary } from '../geo/motion';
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

/** Decides whether an unacknowledged alarm starts to sound now. */
export function shouldStartSound(
  { kind, target, isHolding }: AlarmEpisode,
  { snapshot, settings }: AlarmInput,
  isSilenced: boolean,
): boolean {
  if (!isHolding || snapshot.sourceType === 'feed') return false;
  if (kind === 'distress') return true;
  if (target === null) return !isSilenced;
  if (isStationary(target.report) && findAlarmPreset(settings) === 'harbour') return false;
  return !isSilenced || isImminentApproach(target, SILENCE_OVERRIDE_CPA_NM);
}
