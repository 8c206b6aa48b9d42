import { isFullRing } from '@/engine/collision/dangerSectors';
import { getUpDirectionDeg } from '@/engine/radar/orientation';
import { listUnlocatedBeaconMmsis } from '@/engine/traffic/trafficSnapshot';
import type { TrafficSnapshot } from '@/engine/traffic/types';
import { joinParts } from '@/i18n/format/text';
import { formatDuration } from '@/i18n/format/time';
import { strings } from '@/i18n/strings';
import type { ConnectionState } from '@/services/connection/types';
import { DEVICE_FEATURES, type DeviceState } from '@/store/appStores';
import type { Settings } from '@/store/settingsSchema';
import type { Tone } from '@/theme/tones';

import {
  describeMissingData,
  formatRetryCountdown,
  getNoDataSinceMs,
} from '../connections/connectionPresentation';

export interface PlotNote {
  text: string;
  tone: Tone;
  /** What a tap opens. */
  action?: { type: 'connections' } | { type: 'ownPosition' } | { type: 'beacon'; mmsi: number };
}

export function listConnectionNotes(connection: ConnectionState, nowMs: number): PlotNote[] {
  const action = { type: 'connections' } as const;
  if (connection.isDown) {
    const text = joinParts([
      strings.connectionStatus.lostTitle,
      formatRetryCountdown(connection, nowMs),
    ]);
    return [{ text, tone: 'caution', action }];
  }
  const noDataSinceMs = getNoDataSinceMs(connection);
  if (noDataSinceMs !== null) {
    const text = strings.connectionStatus.formatNoData(formatDuration(nowMs - noDataSinceMs));
    return [{ text, tone: 'caution', action }];
  }
  // An own position without a source would otherwise suggest that there is no traffic.
  const missingData = describeMissingData(connection);
  return missingData === null ? [] : [{ text: missingData.title, tone: 'caution', action }];
}

export function listOwnShipNotes(
  { ownShip, dangerSectors }: TrafficSnapshot,
  settings: Settings,
  isConnectionDown: boolean,
): PlotNote[] {
  const notes: PlotNote[] = [];
  if (ownShip.position === null) {
    notes.push({
      text: strings.ownPosition.unknown,
      tone: 'caution',
      action: { type: 'ownPosition' },
    });
  } else if (ownShip.velocityKn === null) {
    notes.push({ text: strings.radar.unknownMotion, tone: 'caution' });
  }
  if (settings.showDangerSectors && !isConnectionDown && isFullRing(dangerSectors)) {
    notes.push({ text: strings.radar.noClearCourse, tone: 'alarm' });
  }
  return notes;
}

export function listOrientationNotes(
  { ownShip }: TrafficSnapshot,
  { orientation }: Settings,
): PlotNote[] {
  const isFallback = getUpDirectionDeg(orientation, ownShip) === null;
  return isFallback ? [{ text: strings.radar.noHeading, tone: 'caution' }] : [];
}

export function listBeaconNotes(snapshot: TrafficSnapshot): PlotNote[] {
  const notes: PlotNote[] = [];
  const [mmsi] = listUnlocatedBeaconMmsis(snapshot);
  if (mmsi !== undefined) {
    notes.push({
      text: strings.radar.beaconWithoutPosition,
      tone: 'alarm',
      action: { type: 'beacon', mmsi },
    });
  }
  if (snapshot.testBeaconMmsis.length > 0)
    notes.push({ text: strings.radar.testBeacon, tone: 'neutral' });
  return notes;
}

export function listDeviceNotes(
  { hasWifi, faults }: DeviceState,
  hasUnsavedChanges: boolean,
): PlotNote[] {
  const texts = DEVICE_FEATURES.filter((feature) => faults[feature]).map(
    (feature) => strings.permissions.faults[feature],
  );
  if (hasWifi === false) texts.push(strings.connections.noWifiTitle);
  if (hasUnsavedChanges) texts.push(strings.launch.unsavedTitle);
  return texts.map((text) => ({ text, tone: 'caution' }));
}
