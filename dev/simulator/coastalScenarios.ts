import type { Scenario, Station } from './scenario';

const OWN_SHIP = { mmsi: 244123456, sog: 6.2, cog: 42 };

const SHIP_ON_COLLISION_COURSE: Station = {
  type: 1,
  mmsi: 244000001,
  name: 'NORDIC TRADER',
  callsign: 'PD0001',
  imo: 9000001,
  shipType: 70,
  navStatus: 0,
  rot: 0,
  destination: 'IMMINGHAM',
  eta: { month: 1, day: 2, hour: 6, minute: 30 },
  draught: 7.4,
  dimA: 118,
  dimB: 24,
  dimC: 9,
  dimD: 13,
  bearingDeg: 104,
  distanceNm: 3.1,
  sog: 12.8,
  cog: 314,
  heading: 310,
};

// prettier-ignore
const COASTAL_TRAFFIC: readonly Station[] = [
  { type: 1, mmsi: 265000002, name: 'BALTIC STAR', bearingDeg: 328, distanceNm: 3.4, sog: 9.5, cog: 262, heading: 260, navStatus: 0, shipType: 82, dimA: 150, dimB: 33, dimC: 16, dimD: 16 },
  { type: 1, mmsi: 211000002, name: 'HELGA', bearingDeg: 168, distanceNm: 2.6, sog: 8.2, cog: 118, heading: 114, navStatus: 7, shipType: 30, dimA: 16, dimB: 12, dimC: 4, dimD: 4, destMmsi: OWN_SHIP.mmsi, text: 'TRAWL STREAMED 0.5 NM ASTERN OF ME' },
  { type: 1, mmsi: 219000003, name: 'KING FREDERIK', bearingDeg: 20, distanceNm: 5.2, sog: 19.4, cog: 290, heading: 290, navStatus: 0, shipType: 60, dimA: 30, dimB: 133, dimC: 14, dimD: 14 },
  { type: 3, mmsi: 636000004, name: 'PACIFIC DAWN', bearingDeg: 132, distanceNm: 8.5, sog: 0.1, cog: 200, heading: 225, navStatus: 1, shipType: 80, dimA: 205, dimB: 45, dimC: 22, dimD: 22 },
  { type: 18, mmsi: 257000005, name: 'SOLVEIG', bearingDeg: 8, distanceNm: 2.4, sog: 5.4, cog: 350, shipType: 36, dimA: 8, dimB: 4, dimC: 2, dimD: 2 },
  { type: 19, mmsi: 235000006, name: 'KITTIWAKE', bearingDeg: 252, distanceNm: 2.2, sog: 4.8, cog: 236, shipType: 36, dimA: 7, dimB: 3, dimC: 2, dimD: 1 },
  { type: 18, mmsi: 244000007, name: 'ZEEHOND', bearingDeg: 140, distanceNm: 4.6, sog: 0.3, cog: 20, shipType: 37 },
  { type: 1, mmsi: 261000008, name: 'MARTA', bearingDeg: 212, distanceNm: 3.9, sog: 3.1, cog: 128, heading: 128, navStatus: 0, shipType: 52, endS: 20 },
  { type: 9, mmsi: 111244041, name: 'RESCUE 41', bearingDeg: 285, distanceNm: 4.4, sog: 18, cog: 200, altitude: 150 },
  { type: 21, mmsi: 992441001, name: 'MIDDLE BANK', bearingDeg: 66, distanceNm: 4.3, aidType: 20 },
  { type: 21, mmsi: 992446002, name: 'WRECK', bearingDeg: 308, distanceNm: 5.3, aidType: 28, virtualAid: true },
  { type: 4, mmsi: 2440001, bearingDeg: 110, distanceNm: 11, text: 'DRIFTING CONTAINER REPORTED 2 NM NORTH OF MIDDLE BANK. WIDE BERTH ADVISED' },
];

/** Every kind of target but a beacon. NORDIC TRADER becomes dangerous after about a minute. */
export const COASTAL_SCENARIO: Scenario = {
  origin: { lat: 52.6, lon: 4.1 },
  ownShip: OWN_SHIP,
  stations: [SHIP_ON_COLLISION_COURSE, ...COASTAL_TRAFFIC],
};

/** A beacon activates astern after 5 s. */
export const MAN_OVERBOARD_SCENARIO: Scenario = {
  ...COASTAL_SCENARIO,
  stations: [
    ...COASTAL_TRAFFIC,
    {
      type: 1,
      mmsi: 972010001,
      navStatus: 14,
      bearingDeg: 222,
      distanceNm: 0.4,
      sog: 0.6,
      cog: 10,
      text: 'MOB ACTIVE',
      startS: 5,
    },
  ],
};
