import { validateProfileForm } from '@/components/editor/profileForm';

const FORM = {
  name: 'Boat AIS',
  sourceType: 'device',
  protocol: 'tcp',
  host: 'ais.local',
  port: '10110',
};

const validateChanges = (changes) => validateProfileForm({ ...FORM, ...changes });

it('ignores surrounding spaces and the case of the host', () => {
  expect(
    validateChanges({ name: ' Boat AIS ', host: ' AIS.Local ', port: ' 10110 ' }).fields,
  ).toEqual({ ...FORM, port: 10110 });
});

it.each(['ais.local:2000', 'TCP://ais.local:2000/', 'ais.local : 2000'])(
  'takes the port from the host %j',
  (host) => {
    expect(validateChanges({ host }).endpoint).toMatchObject({ host: 'ais.local', port: 2000 });
  },
);

it('takes the protocol from a UDP address', () => {
  expect(validateChanges({ host: 'udp://0.0.0.0:2000' }).endpoint).toMatchObject({
    protocol: 'udp',
    host: null,
    port: 2000,
  });
});

it.each([
  ['name', '  ', /1–40/],
  ['name', 'x'.repeat(41), /1–40/],
  ['host', '', /^Enter an IP address/],
  ['host', '127.0.0', /four numbers/],
  ['host', '127.0.0.256', /four numbers/],
  ['host', '127,0,0,1', /only letters/],
  ['host', 'http://ais.local', /only letters/],
  ['port', '', /1–65535/],
  ['port', '0', /1–65535/],
  ['port', '10.5', /1–65535/],
])('explains what is wrong with the %s %j', (name, text, expectedError) => {
  expect(validateChanges({ [name]: text }).errors[name]).toMatch(expectedError);
});
