import { z } from 'zod';
import { because } from './fields';

/** No character of the text means anything. `marks` gives each stretch of it, in turn, as `length:formats`. */
export const manualSchema = z.object({ text: z.string(), marks: z.string().default('') });
export type Manual = z.output<typeof manualSchema>;

const MAX_LENGTH = 20_000;

export const manualForm = z.object({
  text: z.string().max(MAX_LENGTH, because('too_long', MAX_LENGTH)),
  marks: z.string(),
});

/** The formats of a stretch are a sum of these. A line is a heading or a list item if its first character is. */
const BITS = { heading: 4, bold: 1, italic: 2, list: 8 };
export type Format = keyof typeof BITS;
export const FORMATS = Object.keys(BITS) as Format[];

const OF_LINE = BITS.heading | BITS.list;

/** The formats of each character. */
function unpack({ text, marks }: Manual): number[] {
  const formats = Array<number>(text.length).fill(0);
  let at = 0;
  for (const [, length, bits] of marks.matchAll(/(\d+):(\d+)/g))
    formats.fill(Number(bits), at, (at += Number(length)));
  return formats;
}

/** Where each stretch of equal values starts and ends. */
function stretchesOf(values: number[]): TextRange[] {
  const starts = values.flatMap((value, index) => (value === values[index - 1] ? [] : index));
  return starts.map((start, index) => ({ start, end: starts[index + 1] ?? values.length }));
}

const pack = (text: string, formats: number[]): Manual => ({
  text,
  marks: formats.some(Boolean)
    ? stretchesOf(formats)
        .map(({ start, end }) => `${end - start}:${formats[start]}`)
        .join()
    : '',
});

/** A manual from pieces of text, each with its formats. */
export const manualOf = (pieces: [text: string, ...formats: Format[]][]): Manual =>
  pack(
    pieces.map(([text]) => text).join(''),
    pieces.flatMap(([text, ...formats]) =>
      Array<number>(text.length).fill(formats.reduce((bits, format) => bits | BITS[format], 0)),
    ),
  );

/** The manual once its text has been edited in one place. Formats stay with their characters. */
export function withText(manual: Manual, text: string): Manual {
  const { text: old } = manual;
  const shorter = Math.min(old.length, text.length);
  let [head, tail] = [0, 0];
  while (head < shorter && old[head] === text[head]) head++;
  while (head + tail < shorter && old[old.length - 1 - tail] === text[text.length - 1 - tail]) tail++;

  const formats = unpack(manual);
  const [left = 0, right = 0] = [formats[head - 1], formats[head]];
  // Typing Korean rewrites the last syllable at every key, so what replaces a character takes its formats.
  const inherited = head + tail < old.length ? right : (left & right) | ((left || right) & OF_LINE);
  const added = text.slice(head, text.length - tail);
  const isAboveLine = added.endsWith('\n') && (head === 0 || old[head - 1] === '\n');
  const firstLine = isAboveLine ? 0 : `${added}\n`.indexOf('\n');
  return pack(text, [
    ...formats.slice(0, head),
    ...Array.from({ length: added.length }, (_, index) => (index < firstLine ? inherited : 0)),
    ...formats.slice(old.length - tail),
  ]);
}

export interface TextRange {
  start: number;
  end: number;
}

/** Turns a format on or off for the selected lines or words. Where there is nothing to format, `sample` is put in. */
export function toggleFormat(manual: Manual, selection: TextRange, format: Format, sample: string): Manual {
  const { text } = manual;
  const bit = BITS[format];
  const edge = bit & OF_LINE ? /\n/ : selection.start === selection.end ? /\s/ : /[^]/;
  let [start, end] = [Math.min(selection.start, text.length), Math.min(selection.end, text.length)];
  if (end > start && text[end - 1] === '\n') end--;
  while (start > 0 && !edge.test(text.charAt(start - 1))) start--;
  while (end < text.length && !edge.test(text.charAt(end))) end++;

  const formats = unpack(manual);
  if (start === end)
    return pack(text.slice(0, start) + sample + text.slice(end), [
      ...formats.slice(0, start),
      ...Array<number>(sample.length).fill(bit),
      ...formats.slice(end),
    ]);
  const isChosen = (index: number): boolean => start <= index && index < end && text[index] !== '\n';
  const isOn = formats.every((bits, index) => !isChosen(index) || bits & bit);
  const cleared = bit & OF_LINE ? OF_LINE : bit;
  return pack(
    text,
    formats.map((bits, index) => (isChosen(index) ? (bits & ~cleared) | (isOn ? 0 : bit) : bits)),
  );
}

export interface ManualLine {
  kind: 'heading' | 'list' | 'plain';
  pieces: { text: string; bold: boolean; italic: boolean }[];
}

export function linesOf(manual: Manual): ManualLine[] {
  const formats = unpack(manual);
  let at = 0;
  return manual.text.split('\n').map((line) => {
    const own = formats.slice(at, at + line.length);
    const has = (format: Format, index: number): boolean => Boolean((own[index] ?? 0) & BITS[format]);
    at += line.length + 1;
    return {
      kind: has('heading', 0) ? 'heading' : has('list', 0) ? 'list' : 'plain',
      pieces: stretchesOf(own).map(({ start, end }) => ({
        text: line.slice(start, end),
        bold: has('bold', start),
        italic: has('italic', start),
      })),
    };
  });
}
