export const disclaimer = {
  tagline: 'The ships around you,\nand how close they will come.',
  title: 'An aid, not a lookout',
  body: 'Searoom does not replace professional marine equipment. Not every vessel sends AIS, and reports can be late or wrong. Good seamanship still applies.',
  accept: 'I understand',
};

export const about = {
  title: 'About',
  formatVersion: (version: string) => `Version ${version}`,
  privacy: 'No account and no server. Your sources, settings and messages stay on this device.',
};

export const legend = {
  symbolsTitle: 'Symbols',
  marksTitle: 'Lines and marks',
  entries: {
    ownShip: { name: 'Own ship', hint: 'Amber when its position is entered by hand' },
    classA: { name: 'Class A', hint: 'Ships and ferries' },
    classB: { name: 'Class B', hint: 'Yachts and small craft' },
    sar: { name: 'SAR aircraft', hint: 'Search and rescue' },
    aton: { name: 'Navigation aid', hint: 'A buoy, beacon or light' },
    virtualAton: { name: 'Virtual aid', hint: 'A mark that exists only on AIS' },
    base: { name: 'Base station', hint: 'A transmitter ashore' },
    dangerous: {
      name: 'Dangerous',
      hint: 'Will pass inside your CPA distance within your TCPA limit',
    },
    stale: { name: 'Stale', hint: 'No recent report, so no CPA' },
    distressBeacon: {
      name: 'Distress beacon',
      hint: 'Man overboard, SART or EPIRB. Amber when it is a test',
    },
    dangerSector: {
      name: 'Danger sector',
      hint: 'Courses that would make a vessel dangerous at your present speed. AIS targets only',
    },
    pointer: { name: 'Pointer', hint: 'A dangerous target beyond the range' },
    vector: {
      name: 'Vector',
      hint: 'True shows motion over the ground. Relative shows motion as seen from your boat',
    },
    headingLine: { name: 'Heading line', hint: 'Where the bow points' },
    closestApproach: {
      name: 'Closest approach',
      hint: 'Where you and the selected target will be at CPA',
    },
    trail: { name: 'Trail', hint: 'Past positions, a minute apart' },
    trialCourse: { name: 'Trial course', hint: 'The course that you are trying out' },
    guardZone: { name: 'Guard zone', hint: 'A moving vessel inside it raises an alarm' },
  },
};
