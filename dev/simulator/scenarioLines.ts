import { normalizeDegrees, RADIANS_PER_DEGREE } from '@/engine/geo/angle';
import { advancePosition, offsetPosition } from '@/engine/geo/projection';
import { createPolarVector, subtractVectors } from '@/engine/geo/vector';

import type { AisFields } from '../nmea/aisBits';
import { encodeAis } from '../nmea/encodeAis';
import { encodeGga, encodeHdt, encodeRmc } from '../nmea/encodeSentences';
import type { Scenario, Station } from './scenario';

/** Own ship sails a wide circle, so that it never leaves the area. */
const OWN_TURN_RADIUS_NM = 100;
/** The same traffic passes again this often with new MMSIs. It comes and goes an hour's sail away. */
const CYCLE_DURATION_S = 7200;
const MMSI_STEP_PER_CYCLE = 20_000;
const CYCLES_PER_MMSI_RANGE = 40;
const STATIC_INTERVAL_S = 360;
const SAFETY_INTERVAL_S = 240;
const START_TIME_MS = Date.UTC(2027, 0, 1, 12);

/** Returns the NMEA lines that a receiver outputs in second `elapsedS` of `scenario`. */
export function createScenarioLines(scenario: Scenario, elapsedS: number): string[] {
  const stationLines = scenario.stations
    .flatMap((station) => listDueMessages(scenario, station, elapsedS))
    .flatMap((message, index) =>
      encodeAis(message, { sequenceId: index % 10, channel: index % 2 === 0 ? 'A' : 'B' }),
    );
  return [...createOwnShipLines(scenario, elapsedS), ...stationLines];
}

function createOwnShipLines(scenario: Scenario, elapsedS: number): string[] {
  if (scenario.ownShip === null) return [];
  const fix = computeObserverFix(scenario, elapsedS);
  const time = new Date(START_TIME_MS + elapsedS * 1000);
  return [
    encodeRmc(fix, time),
    encodeGga(fix, time),
    encodeHdt(fix.cog),
    ...encodeAis(
      { type: 18, mmsi: scenario.ownShip.mmsi, ...fix },
      { address: 'AIVDO', channel: '' },
    ),
  ];
}

function computeObserverFix({ origin, ownShip }: Scenario, elapsedS: number) {
  const { sog, cog: initialCog } = ownShip ?? { sog: 0, cog: 0 };
  const turnDeg = (sog * elapsedS) / 3600 / OWN_TURN_RADIUS_NM / RADIANS_PER_DEGREE;
  const offsetNm = subtractVectors(
    createPolarVector(initialCog + 90, OWN_TURN_RADIUS_NM),
    createPolarVector(initialCog + 90 + turnDeg, OWN_TURN_RADIUS_NM),
  );
  return {
    ...offsetPosition(origin, offsetNm),
    sog,
    cog: normalizeDegrees(initialCog + turnDeg),
    turnDeg,
  };
}

function listDueMessages(scenario: Scenario, station: Station, elapsedS: number): AisFields[] {
  const { startS = 0, endS = Infinity } = station;
  if (elapsedS < startS || elapsedS > endS) return [];

  // Everything is sent in the first second, so that the radar fills at once.
  const isDue = (intervalS: number) =>
    elapsedS === startS || (elapsedS + station.mmsi) % intervalS === 0;
  const isPositionDue = isDue(getReportIntervalS(station));
  const isStaticDataDue = isDue(STATIC_INTERVAL_S) && station.name !== undefined;
  const isTextDue = station.text !== undefined && (elapsedS - startS) % SAFETY_INTERVAL_S === 0;
  if (!isPositionDue && !isStaticDataDue && !isTextDue) return [];

  const fields = computeStationFields(scenario, station, elapsedS);
  const messages = isPositionDue ? [fields] : [];
  if (isStaticDataDue && station.type <= 3) messages.push({ ...fields, type: 5 });
  if (isStaticDataDue && (station.type === 18 || station.type === 9)) {
    messages.push({ ...fields, type: 24, part: 'A' }, { ...fields, type: 24, part: 'B' });
  }
  if (isTextDue) messages.push({ ...fields, type: station.destMmsi ? 12 : 14 });
  return messages;
}

function getReportIntervalS({ type, sog, navStatus }: Station): number {
  if (type === 4 || type === 9) return 10;
  if (navStatus === 14) return 60;
  if (!sog || sog < 2) return 180;
  if (type === 18 || type === 19) return 30;
  return sog > 14 ? 6 : 10;
}

function computeStationFields(scenario: Scenario, station: Station, elapsedS: number): AisFields {
  const cycleIndex = Math.round(elapsedS / CYCLE_DURATION_S);
  const passingTimeS = cycleIndex * CYCLE_DURATION_S;
  const observer = computeObserverFix(scenario, passingTimeS);
  const passingPosition = offsetPosition(
    observer,
    createPolarVector(station.bearingDeg + observer.turnDeg, station.distanceNm),
  );
  const cog = normalizeDegrees((station.cog ?? 0) + observer.turnDeg);
  return {
    ...station,
    ...advancePosition(
      passingPosition,
      createPolarVector(cog, station.sog ?? 0),
      (elapsedS - passingTimeS) * 1000,
    ),
    mmsi:
      station.type === 4
        ? station.mmsi
        : station.mmsi + (cycleIndex % CYCLES_PER_MMSI_RANGE) * MMSI_STEP_PER_CYCLE,
    cog,
    heading:
      typeof station.heading === 'number'
        ? normalizeDegrees(Math.round(station.heading + observer.turnDeg))
        : null,
  };
}
