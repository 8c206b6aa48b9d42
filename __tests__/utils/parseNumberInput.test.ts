import { parseDecimal, parseMmsi } from '@/utils/parseNumberInput';

it.each(['0.5', '0,5', ' .5 ', ',5'])('reads %j as one half', (text) => {
  expect(parseDecimal(text)).toEqual({ value: 0.5 });
});

it.each(['', '1.2.3', '1e3', '0x10', 'two'])('refuses %j as a number', (text) => {
  expect(parseDecimal(text).error).toMatch(/^Enter a number/);
});

it.each([
  [' 244 123 456 ', 244123456],
  ['002440001', 2440001],
  ['', null],
])('reads the MMSI %j', (text, expectedMmsi) => {
  expect(parseMmsi(text)).toEqual({ value: expectedMmsi });
});

it.each(['24412345', '2441234567', '000000000', 'PD1234567'])('refuses the MMSI %j', (text) => {
  expect(parseMmsi(text).error).toBe('An MMSI has 9 digits');
});
