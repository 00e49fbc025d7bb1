import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchKeyOf, searchKeysOf } from '@domain/managerSearch';
import { checklistForm, DEFAULT_WINDOW, doubtsAbout, placesForm } from '@domain/place';
import { isSame, rebase } from '@domain/rebase';

const row = {
  id: 'a',
  name: 'Loft',
  region: 'seoul-mapo',
  feeAmount: '40,000',
  dedicatedManagerId: null,
  backupManagerId: null,
  ...DEFAULT_WINDOW,
};
const errorsOf = (schema, input) =>
  schema.safeParse(input).error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`);

test('after another phone saves, a form differs from the stored data only by its own edits', () => {
  const rows = fc.uniqueArray(
    fc.record({ id: fc.constantFrom('a', 'b', 'c', 'd'), name: fc.nat(2), quantity: fc.nat(2) }),
    { selector: ({ id }) => id },
  );
  fc.assert(
    fc.property(rows, rows, rows, (base, mine, theirs) => {
      const merged = rebase(base, mine, theirs);
      for (const id of 'abcd') {
        const [before, own, other, result] = [base, mine, theirs, merged].map((list) =>
          list.find((each) => each.id === id),
        );
        if (isSame(before, own)) expect(result).toEqual(other);
        else if (!own || !before || !other) expect(result).toEqual(own);
        else
          for (const field of ['name', 'quantity'])
            expect(result[field]).toBe(own[field] === before[field] ? other[field] : own[field]);
      }
    }),
  );
});

test('an untouched row is left out, and a touched one must be complete', () => {
  const blank = { ...row, id: 'b', name: '' };
  expect(placesForm.parse({ rows: [row, { ...blank, blank }] }).rows).toEqual([
    { ...row, feeAmount: 40_000 },
  ]);
  expect(errorsOf(placesForm, { rows: [row, { ...blank, feeAmount: '5만', blank }] })).toEqual([
    'rows.1.name required',
  ]);
});

test('a tiny fee, a second name and one person in both slots are questioned when they are typed', () => {
  const stored = { ...row, feeAmount: 4, archived: false };
  const added = { ...stored, id: 'b', name: ' loft', dedicatedManagerId: 'jisoo', backupManagerId: 'jisoo' };
  expect(doubtsAbout([stored, added], [stored]).map(({ doubt }) => doubt)).toEqual([
    'lowFee',
    'sameName',
    'bothSlots',
  ]);
});

test('a zone with no items and two zones with one name are pointed out', () => {
  const zone = (name, label) => ({ id: name, name, items: [{ id: 'item', label }] });
  expect(errorsOf(checklistForm, { zones: [zone('욕실', ' ')] })).toEqual(['zones.0.items empty_zone']);
  expect(errorsOf(checklistForm, { zones: [zone('욕실', 'a'), zone('욕실 ', 'b')] })).toEqual([
    'zones.1.name same_zone',
  ]);
});

test.each([
  [
    'Park Jisoo',
    ['#B5RWQ', 'b5rwq', 'Jisoo', 'ji-soo', ' park  ji', 'Jisoo Park', 'Find me: Park Jisoo #B5RWQ'],
    'isoo',
  ],
  ['한소라', ['소라', '한 소라', '소', '소라'.normalize('NFD')], '라'],
])('%s is found by her code, any word or her given name', (name, finding, notFinding) => {
  const keys = searchKeysOf({ name, code: 'B5RWQ' });
  expect([...finding, notFinding].filter((typed) => keys.includes(searchKeyOf(typed)))).toEqual(finding);
});
