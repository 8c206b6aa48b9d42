export const common = {
  appName: 'Searoom',
  unknownValue: '—',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  copied: 'Copied',
  delete: 'Delete',
  done: 'Done',
  notSet: 'Not set',
  openSettings: 'Open settings',
  save: 'Save',
  tryAgain: 'Try again',
};

export const tabs = {
  Radar: 'Radar',
  Targets: 'Targets',
  Messages: 'Messages',
  Settings: 'Settings',
  formatUnreadLabel: (count: number) => `Messages, ${count} unread`,
};

export const quantities = {
  distanceUnits: { nautical: 'nm', metric: 'km' },
  speedUnits: { nautical: 'kn', metric: 'km/h' },
  secondsUnit: 's',
  minutesUnit: 'min',
  hoursUnit: 'h',
  metresUnit: 'm',
  months: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  sides: { port: 'port', starboard: 'starboard' },
  formatAge: (duration: string) => `${duration} ago`,
  cpa: 'CPA',
  tcpa: 'TCPA',
  distance: 'Distance',
  distanceShort: 'Dist',
  bearing: 'Bearing',
  bearingShort: 'Brg',
  sog: 'SOG',
  cog: 'COG',
  heading: 'HDG',
};

export const launch = {
  collections: { settings: 'settings', profiles: 'sources', messages: 'messages' },
  storageTitle: 'Some saved data could not be read',
  storageProblems: {
    readFailed: (collection: string) =>
      `Your ${collection} could not be opened. They are untouched, and changes to them will not be saved.`,
    damaged: (collection: string) =>
      `Some of your ${collection} were damaged. The rest are loaded, so please check them.`,
    newerVersion: (collection: string) =>
      `Your ${collection} were saved by a newer Searoom. Changes to them will not be saved until you update.`,
  },
  continue: 'Continue',
  unsavedTitle: 'Changes not saved',
  unsavedHint:
    'They apply until you close Searoom. Check that the phone has free storage and Searoom is up to date.',
  errorTitle: 'Something went wrong',
  errorHint: 'Searoom could not show this screen. Your connection and alarms are still running.',
};
