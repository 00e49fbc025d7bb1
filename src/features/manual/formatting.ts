export type Format = 'bold' | 'italic' | 'heading' | 'list';

export interface TextRange {
  start: number;
  end: number;
}

const MARKS = { bold: '**', italic: '*', heading: '## ', list: '- ' } as const;

/** Writes a format's Markdown around the selected words, or before the selected lines. */
export function applyFormat(text: string, { start, end }: TextRange, format: Format, sample: string): string {
  const mark = MARKS[format];
  if (format === 'heading' || format === 'list') {
    const lineStart = text.slice(0, start).lastIndexOf('\n') + 1;
    return text.slice(0, lineStart) + text.slice(lineStart, end).replace(/^/gm, mark) + text.slice(end);
  }
  const selected = text.slice(start, end);
  // Markdown ignores marks that touch a space on their inner side.
  const marked = (selected.trim() ? selected : selected + sample).replace(/\S(.*\S)?/g, `${mark}$&${mark}`);
  return text.slice(0, start) + marked + text.slice(end);
}
