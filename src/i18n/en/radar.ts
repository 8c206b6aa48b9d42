import { formatCount, formatInteger } from './grammar';

export const radar = {
  cardinalLetters: { 0: 'N', 90: 'E', 180: 'S', 270: 'W' } as Record<number, string>,
  orientations: { north: 'North up', course: 'Course up', heading: 'Heading up' },
  formatOrientationLabel: (orientation: string) => `Orientation: ${orientation}`,
  formatStatusLabel: (status: string) => `Connection: ${status}`,
  hideSlow: 'Hide slow',
  formatHiddenCount: (count: number) => `${count} hidden`,
  decreaseRange: 'Decrease range',
  increaseRange: 'Increase range',
  vectors: 'Vectors',
  vectorMode: 'Motion',
  vectorModes: { true: 'True', relative: 'Relative' },
  shortVectorModes: { true: 'True', relative: 'Rel' },
  vectorModeHints: {
    true: 'Each line shows where a vessel is going over the ground.',
    relative:
      'Each line shows how a vessel moves as seen from your boat. One that points at you is a risk.',
  },
  relativeUnavailableHint: 'Vectors stay true until your own course and speed are known.',
  vectorLength: 'Length',
  formatVectorLabel: (vectors: string) => `Vectors: ${vectors}`,
  nightTheme: 'Night theme',
  noHeading: 'No heading/course',
  noClearCourse: 'No clear course',
  unknownMotion: 'Own course unknown: no CPA',
  testBeacon: 'A distress beacon is being tested',
  beaconWithoutPosition: 'Distress beacon, no position yet',
  targetCount: 'Targets',
  inRangeCount: 'In range',
  dangerousCount: 'Dangerous',
  mostUrgent: 'Most urgent',
  nearest: 'Nearest',
  formatCaptionWithTotal: (caption: string, targetCount: number) =>
    `${caption} of ${formatInteger(targetCount)}`,
  noTrafficData: 'No traffic data',
  emptyListHint: 'The list fills as AIS reports arrive.',
  noCpaHint: 'Distance and CPA need your own position.',
  openDetailHint: 'Opens the target’s details',
  formatPlotLabel: (range: string, targetCount: number, dangerousCount: number) =>
    `Radar, range ${range}. ${formatCount(targetCount, 'target')} shown, ${dangerousCount} dangerous.`,
  plotHint: 'The Targets tab lists every target',
};

export const ownPosition = {
  label: 'Position',
  sources: {
    gps: 'Boat GPS',
    vdo: 'Boat AIS',
    phone: 'Phone GPS',
    manual: 'Manual',
    none: 'Unknown',
  },
  unknown: 'Own position unknown',
  formatUnknownHint: (targetCount: number) =>
    `${formatCount(targetCount, 'target')} received, but the radar needs a centre.`,
  otherOptions: 'Other options',
  sheetTitle: 'Own position',
  centerOnTraffic: 'Centre on traffic',
  centerOnTrafficHint: 'Watch without distances or CPA',
  usePhoneGps: 'Use phone GPS',
  waitingForPhoneGps: 'Waiting for the phone’s GPS…',
  enterPosition: 'Enter a position',
};

export const trial = {
  buttonLabel: 'Trial manoeuvre',
  presentCourse: 'Trial: present course',
  formatCourse: (course: string) => `Trial: course ${course}`,
  formatTurn: (degrees: number, side: string) => `Trial: ${degrees}° to ${side}`,
  turnToPort: 'Turn to port',
  turnToStarboard: 'Turn to starboard',
  decreaseSpeed: 'Decrease speed',
  increaseSpeed: 'Increase speed',
  formatOutcome: (name: string, trialCpa: string, presentCpa: string) =>
    `${name}: CPA ${trialCpa}, now ${presentCpa}`,
  formatDanger: (name: string, cpa: string, otherCount: number) =>
    `Too close: ${name}, ${cpa}${otherCount > 0 ? `, and ${otherCount} more` : ''}`,
  primaryIsDangerous: 'Inside your CPA distance',
  noDanger: 'No AIS vessel would come too close',
  disclaimer: 'AIS targets only. Check depth and the rules of the road.',
};
