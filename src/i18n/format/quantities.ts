import { normalizeDegrees } from '@/engine/geo/angle';
import { KM_PER_NM } from '@/engine/units';

import { strings } from '../strings';
import { padNumber } from './text';

export type Units = 'nautical' | 'metric';

/** Kept apart so that a readout can draw a large value and a small unit. */
interface Quantity {
  value: string;
  unit: string;
}

const { distanceUnits, speedUnits, minutesUnit, metresUnit } = strings.quantities;
const UNKNOWN_QUANTITY: Quantity = { value: strings.common.unknownValue, unit: '' };

/** Converts nm to the distance unit of `units`, and knots to its speed unit. */
export function getUnitFactor(units: Units): number {
  return units === 'metric' ? KM_PER_NM : 1;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

export function createDistanceQuantity(distanceNm: number | null, units: Units): Quantity {
  if (distanceNm === null) return UNKNOWN_QUANTITY;
  const distance = distanceNm * getUnitFactor(units);
  return { value: distance.toFixed(getDistanceDecimalCount(distance)), unit: distanceUnits[units] };
}

export function createSpeedQuantity(speedKn: number | null, units: Units): Quantity {
  if (speedKn === null) return UNKNOWN_QUANTITY;
  return { value: formatTenths(speedKn * getUnitFactor(units)), unit: speedUnits[units] };
}

export function createTcpaQuantity(tcpaMin: number | null): Quantity {
  return tcpaMin === null ? UNKNOWN_QUANTITY : { value: formatTenths(tcpaMin), unit: minutesUnit };
}

function formatQuantity({ value, unit }: Quantity): string {
  return unit === '' ? value : `${value} ${unit}`;
}

export function formatDistance(distanceNm: number | null, units: Units): string {
  return formatQuantity(createDistanceQuantity(distanceNm, units));
}

export function formatSpeed(speedKn: number | null, units: Units): string {
  return formatQuantity(createSpeedQuantity(speedKn, units));
}

export function formatTcpa(tcpaMin: number | null): string {
  return formatQuantity(createTcpaQuantity(tcpaMin));
}

/** A range or a limit: a distance without trailing zeros. */
export function createRangeQuantity(rangeNm: number, units: Units): Quantity {
  const { value, unit } = createDistanceQuantity(rangeNm, units);
  return { value: String(Number(value)), unit };
}

export function formatRange(rangeNm: number, units: Units): string {
  return formatQuantity(createRangeQuantity(rangeNm, units));
}

export function formatDirection(directionDeg: number | null): string {
  if (directionDeg === null) return strings.common.unknownValue;
  return `${padNumber(normalizeDegrees(Math.round(directionDeg)), 3)}°`;
}

export function formatMinutes(minutes: number): string {
  return `${minutes} ${minutesUnit}`;
}

export function formatMetres(metres: number): string {
  return `${metres} ${metresUnit}`;
}

function getDistanceDecimalCount(distance: number): number {
  if (distance < 9.995) return 2;
  return distance < 99.95 ? 1 : 0;
}

function formatTenths(value: number): string {
  return value.toFixed(value < 99.95 ? 1 : 0);
}
