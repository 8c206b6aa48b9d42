export const settings = {
  alarmSection: 'Collision alarm',
  watchSection: 'Keeping watch',
  radarSection: 'Radar',
  ownShipSection: 'Own ship',
  displaySection: 'Display',
  theme: 'Theme',
  numeric: {
    cpaAlarmNm: {
      title: 'CPA distance',
      hint: 'A vessel that will pass closer than this is dangerous.',
    },
    tcpaLimitMin: {
      title: 'TCPA limit',
      hint: 'How long before the closest approach you are warned.',
    },
    guardZoneNm: { title: 'Guard zone radius', hint: 'The size of the ring around your boat.' },
    slowThresholdKn: { title: 'Slower than', hint: 'Slower targets can be hidden from the radar.' },
    staleMin: {
      title: 'Stale after',
      hint: 'A silent target turns grey after this long. Anchored ships report every 3 min.',
    },
  },
  formatLimits: (min: number, max: number, unit: string) => `${min} to ${max} ${unit}`,
  switches: {
    isSoundEnabled: { title: 'Sound', hint: 'Plays with the device muted' },
    isGuardZoneEnabled: { title: 'Guard zone', hint: 'Alarm when a moving vessel enters' },
    isKeepAwakeEnabled: { title: 'Keep the screen on', hint: 'While a source is active' },
    isBackgroundWatchEnabled: {
      title: 'Keep watch with the screen off',
      hint: 'Uses location and more battery',
    },
    hideSlow: { title: 'Hide slow targets', hint: 'Dangerous targets always show' },
    showDangerSectors: { title: 'Danger sectors', hint: 'Red arcs mark risky courses' },
    showTrails: { title: 'Trails', hint: 'Positions over the last 6 minutes' },
    isPhoneGpsEnabled: { title: 'Use phone GPS', hint: 'When the source has no position' },
  },
  testAlarm: 'Test alarm',
  testAlarmHint: 'Check that you will hear it',
  units: 'Units',
  unitNames: { nautical: 'nm, kn', metric: 'km, km/h' },
  manualPosition: 'Manual position',
  manualPositionHint: 'For a fixed spot without GPS',
  manualPositionFormats:
    'For example 50.7683, 50 46.1 N or 50°46\'06"N. Searoom treats you as stationary there.',
  latitude: 'Latitude',
  longitude: 'Longitude',
  ownMmsi: 'Own MMSI',
  ownMmsiFormat: '9 digits, or empty',
  ownMmsiHint: 'Keeps your own boat off the radar. A transponder usually reports it by itself.',
  themes: { system: 'System', light: 'Light', dark: 'Dark', night: 'Night' },
  aboutHint: 'Symbols, safety notice and version',
};

export const permissions = {
  section: 'Permissions',
  location: {
    title: 'Location',
    hint: 'For phone GPS, and to keep watch with the screen off',
    missing: 'Needs permission for location',
  },
  notifications: {
    title: 'Notifications',
    hint: 'For alarms with the screen off, and a warning if the watch stops',
    missing: 'Needs permission for notifications',
  },
  exactAlarms: {
    title: 'Alarms & reminders',
    hint: 'Without this, the warning that the watch has stopped can come late',
    missing: 'Needs permission for alarms & reminders',
  },
  granted: 'Allowed',
  blocked: 'Blocked',
  request: 'Allow',
  formatLabel: (permission: string, detail: string) => `${permission}: ${detail}`,
  faults: {
    sound: 'The alarm sound failed',
    location: 'Location is unavailable',
    notifications: 'Notifications failed',
    exactAlarms: 'Notifications may be late',
    keepAwake: 'The screen may switch off',
  },
};

export const inputErrors = {
  notANumber: 'Enter a number, such as 2 or 0.5',
  formatOutOfRange: (limits: string) => `Must be ${limits}`,
  mmsi: 'An MMSI has 9 digits',
  coordinateFormat: 'Enter degrees, or degrees and minutes, such as 50 46.1',
  coordinateMinutes: 'Minutes and seconds must be under 60',
  coordinateSign: 'Use a sign or a letter, not both',
  formatHemisphere: (positive: string, negative: string) =>
    `The letter must be ${positive} or ${negative}`,
  formatMaxDegrees: (maxDeg: number) => `Cannot be more than ${maxDeg}°`,
};
