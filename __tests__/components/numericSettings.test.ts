import { createNumericSettingFormat } from '@/components/settings/numericSettings';

it('accepts the unit after the number', () => {
  expect(createNumericSettingFormat('cpaAlarmNm', 'nautical').parseValue('1,5 NM')).toEqual({
    value: 1.5,
  });
});

it('refuses another unit', () => {
  expect(createNumericSettingFormat('cpaAlarmNm', 'nautical').parseValue('1.5 km').error).toMatch(
    /^Enter a number/,
  );
});

it('keeps a rounded metric limit inside the stored range', () => {
  expect(createNumericSettingFormat('cpaAlarmNm', 'metric').parseValue('0.09')).toEqual({
    value: 0.05,
  });
});
