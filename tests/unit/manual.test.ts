import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { FORMATS, linesOf, manualOf, toggleFormat, withText } from '@domain/manual';

const plain = (text) => ({ text, marks: '' });
const shown = (manual) =>
  linesOf(manual)
    .map(({ pieces }) => pieces.map(({ text }) => text).join(''))
    .join('\n');
const sketch = (manual) =>
  linesOf(manual).map(
    ({ kind, pieces }) => `${kind} ${pieces.map(({ text, bold }) => (bold ? `<${text}>` : text)).join('')}`,
  );
const toggle = (manual, start, end, format) => toggleFormat(manual, { start, end }, format, 'text');

test('whatever is typed, edited and formatted, every character is shown', () => {
  const typed = fc.oneof(
    fc.constantFrom('10~20분, 2~3장', '#302*5678*', '150*200', '**', '\n- ', '\n## ', '`\\_'),
    fc.string({ unit: 'binary' }),
  );
  const deed = fc.tuple(
    fc.nat(30),
    fc.nat(8),
    fc.oneof(
      fc.constantFrom(...FORMATS),
      typed.map((text) => [text]),
    ),
  );
  fc.assert(
    fc.property(fc.array(deed, { maxLength: 15 }), (deeds) => {
      let [manual, expected] = [plain(''), ''];
      for (const [start, length, what] of deeds) {
        if (Array.isArray(what))
          manual = withText(
            manual,
            (expected = expected.slice(0, start) + what[0] + expected.slice(start + length)),
          );
        else manual = toggleFormat(manual, { start, end: start + length }, what, '');
        expect(shown(manual)).toBe(expected);
      }
    }),
  );
});

test('the toolbar formats just the selection, and a second tap undoes it', () => {
  const text = plain('세제(파란색)를\n둘째 줄');
  expect(sketch(toggle(text, 0, 7, 'bold'))).toEqual(['plain <세제(파란색)>를', 'plain 둘째 줄']);
  const headed = toggle(text, 2, 2, 'heading');
  expect(sketch(headed)).toEqual(['heading 세제(파란색)를', 'plain 둘째 줄']);
  expect(toggle(headed, 2, 2, 'heading')).toEqual(text);
  expect(sketch(toggle(headed, 0, 11, 'list'))).toEqual(['list 세제(파란색)를', 'list 둘째 줄']);
});

test('formats stay with their words while the text around them is edited', () => {
  const manual = manualOf([['창문', 'heading'], ['\n꼭 '], ['닫기', 'bold']]);
  const edits = [
    '큰 창문\n꼭 닫기',
    '먼저\n큰 창문\n꼭 닫기',
    '먼저\n큰 창문\n꼭 닫길',
    '먼저\n큰 창문\n꼭 닫길 바라요',
  ];
  expect(sketch(edits.reduce(withText, manual))).toEqual([
    'plain 먼저',
    'heading 큰 창문',
    'plain 꼭 <닫길> 바라요',
  ]);
});
