import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { settlementForm, signUpForm } from '@domain/account';
import { feedForm } from '@domain/feeds/feed';
import { feeText } from '@domain/fields';
import { regionName, regionOfAddress, searchRegions } from '@domain/regions';
import { appSettings, readSettings } from '@/config/settings';

const outcome = (schema, input) => {
  const { data, error } = schema.safeParse(input);
  return error ? error.issues[0].message : data;
};

test.each([
  '40000',
  '40,000',
  ' 40,000 ',
  '₩40,000',
  '￦ 40,000',
  '40,000원',
  '40 000',
  '４０，０００',
  '4만원',
  '4 만',
  '4.0만 원',
])('the fee %j is 40,000', (typed) => {
  expect(outcome(feeText, typed)).toBe(40_000);
});

test.each([
  ...['40.000', '4,00', '-1', '4e4', 'forty', '4만5', '만', '원'].map((typed) => [typed, 'fee_format']),
  ['1,000,001', 'fee_range'],
  ['9'.repeat(400), 'fee_range'],
  [' ', 'required'],
])('the fee %j is refused as %s', (typed, error) => {
  expect(outcome(feeText, typed)).toBe(error);
});

test.each(['3만5천원', '3.5만', '3만 5,000원'])('the fee %j is 35,000', (typed) => {
  expect(outcome(feeText, typed)).toBe(35_000);
});

test('every fee reads back from the way it is shown', () => {
  fc.assert(fc.property(fc.nat(1_000_000), (fee) => outcome(feeText, fee.toLocaleString('ko-KR')) === fee));
});

test.each([
  [' webcal://example.com/a.ics?s=AbC\n', { url: 'https://example.com/a.ics?s=AbC' }],
  ['example.com/a.ics', 'feed_url'],
  ['file:///a.ics', 'feed_url'],
  ['https://example.com/a.ics https://example.com/b.ics', 'feed_url'],
])('the link %j gives %j', (url, expected) => {
  expect(outcome(feedForm, { url })).toEqual(expected);
});

test('an e-mail and an account number are taken as people type them', () => {
  expect(outcome(signUpForm, { email: ' Minji@Example.com ', password: ' 8 chars' })).toEqual({
    email: 'minji@example.com',
    password: ' 8 chars',
  });
  const account = (accountNumber) =>
    outcome(settlementForm, { bankName: '우리', holderName: '박지수', accountNumber });
  expect(account(' 002-345 678901').accountNumber).toBe('002345678901');
  expect(account('1002-34O-678901')).toBe('account_number');
});

test('regions are found in either language, and no two share a name', () => {
  expect(searchRegions(' 마포 ')).toEqual(['seoul-mapo']);
  expect(searchRegions('MAPO, seoul')).toEqual(['seoul-mapo']);
  const all = searchRegions('');
  for (const language of ['en', 'ko'])
    expect(new Set(all.map((id) => regionName(id, language))).size).toBe(all.length);
  expect(all.filter((id) => !/^[a-z-]{1,64}$/.test(id))).toEqual([]);
});

test.each([
  ['서울시 마포구', 1],
  ['서울특별시', 25],
  ['경기도', 31],
  ['제주도', 2],
  ['충청남도', 15],
  ['인천광역시 중구', 1],
])('%s finds %i regions', (text, count) => {
  expect(searchRegions(text)).toHaveLength(count);
});

test.each([
  ['전남광주통합특별시 북구', 'gwangju'],
  ['전남광주통합특별시 여수시', 'jeonnam-yeosu'],
  ['경상남도 고성군', 'gyeongnam-goseong'],
  ['경기도 광주시', 'gyeonggi-gwangju'],
  ['경상북도 북구', null],
])('the address %s is in %s', (address, expected) => {
  expect(regionOfAddress([address])).toBe(expected);
});

test('an address suggests a region only when it names exactly one', () => {
  expect(regionOfAddress(['서울특별시', '중구'])).toBe('seoul-jung');
  expect(regionOfAddress(['Busan', 'Jung-gu'])).toBe('busan-jung');
  expect(regionOfAddress(['중구'])).toBeNull();
  expect(regionOfAddress(['Tokyo'])).toBeNull();
});

test('a missing setting is named', () => {
  expect(() => readSettings(appSettings, { EXPO_PUBLIC_FIREBASE_API_KEY: ' ' })).toThrow(
    /EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_PROJECT_ID/,
  );
});
