import { addVectors, createPolarVector, getDirectionDeg, getMagnitude } from '@/engine/geo/vector';

import type { Scenario, Station } from './scenario';

const STRAIT_AXIS_DEG = 50;
const STRAIT_HALF_LENGTH_NM = 20;
const MIDS = [211, 219, 227, 235, 244, 248, 257, 351, 477, 538, 563, 636];
const FIRST_NAME_WORDS =
  'ARCTIC ATLANTIC BLUE CAPE CELTIC GOLDEN GRAND NORTH OCEAN POLAR SEA SILVER WEST'.split(' ');
const SECOND_NAME_WORDS =
  'ARROW BREEZE DAWN EAGLE GRACE HERON ISLE PEARL PIONEER RANGER SPIRIT STAR SWAN TERN TRADER VOYAGER WAVE'.split(
    ' ',
  );

/** Two traffic lanes with yachts and anchorages on either side. Own ship sails inshore. */
export function createStraitScenario(stationCount: number, seed = 1): Scenario {
  const getRandom = createRandomSource(seed);
  return {
    origin: { lat: 51, lon: 1.45 },
    ownShip: { mmsi: 235123456, sog: 6, cog: STRAIT_AXIS_DEG },
    stations: Array.from({ length: stationCount }, (_, index) => createStation(index, getRandom)),
  };
}

export function createShoreFeedScenario(stationCount: number): Scenario {
  return { ...createStraitScenario(stationCount), ownShip: null };
}

type RandomSource = (min: number, max: number) => number;

/** The Park–Miller generator, so that a scenario is the same on every run. */
function createRandomSource(seed: number): RandomSource {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + ((max - min) * state) / modulus;
  };
}

function createStation(index: number, getRandom: RandomSource): Station {
  const { crossTrackNm, ...fields } = createVessel(index, getRandom);
  const alongTrackNm = getRandom(-STRAIT_HALF_LENGTH_NM, STRAIT_HALF_LENGTH_NM);
  const offsetNm = addVectors(
    createPolarVector(STRAIT_AXIS_DEG, alongTrackNm),
    createPolarVector(STRAIT_AXIS_DEG + 90, crossTrackNm),
  );
  return {
    ...fields,
    mmsi: (MIDS[index % MIDS.length] ?? 0) * 1_000_000 + index + 1,
    name: `${FIRST_NAME_WORDS[index % FIRST_NAME_WORDS.length]} ${SECOND_NAME_WORDS[index % SECOND_NAME_WORDS.length]}`,
    bearingDeg: getDirectionDeg(offsetNm),
    distanceNm: getMagnitude(offsetNm),
  };
}

/** Of every five vessels, one is a yacht, one is at anchor and three follow a lane. */
function createVessel(index: number, getRandom: RandomSource) {
  if (index % 5 === 0) {
    return {
      type: 18,
      shipType: 36,
      sog: getRandom(2.5, 8),
      cog: getRandom(0, 360),
      crossTrackNm: getRandom(-9, 11),
    } as const;
  }

  const lengthM = getRandom(80, 330);
  const ship = {
    shipType: index % 3 === 0 ? 80 : 70,
    dimA: lengthM * 0.8,
    dimB: lengthM * 0.2,
    dimC: lengthM / 13,
    dimD: lengthM / 13,
  };
  if (index % 5 === 1) {
    return {
      ...ship,
      type: 3,
      navStatus: 1,
      sog: 0.1,
      cog: getRandom(0, 360),
      heading: getRandom(220, 240),
      crossTrackNm: getRandom(-11, -6),
    } as const;
  }

  const isOutbound = index % 2 === 0;
  const cog = STRAIT_AXIS_DEG + (isOutbound ? 180 : 0) + getRandom(-3, 3);
  const crossTrackNm = isOutbound ? getRandom(1, 4.5) : getRandom(6.5, 10);
  return {
    ...ship,
    type: 1,
    navStatus: 0,
    sog: getRandom(9, 19),
    cog,
    heading: cog,
    crossTrackNm,
  } as const;
}
