import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { main } from './main';
import { replay, type Sync } from './replay';

const line = z.object({
  at: z.iso.datetime({ offset: true }).transform(Date.parse),
  calendar: z.string().optional(),
  body: z.string(),
});

function readSyncs(file: string): Sync[] {
  return readFileSync(file, 'utf8')
    .split(/\r\n?|\n/)
    .flatMap((text, index) => {
      if (text.trim() === '') return [];
      try {
        return [line.parse(JSON.parse(text.trim()))];
      } catch {
        throw new Error(
          `${file}:${index + 1}: expected {"at": "2027-03-01T09:00:00+09:00", "body": "BEGIN:VCALENDAR…"}`,
        );
      }
    });
}

main(() => {
  const files = process.argv.slice(2);
  if (files.length === 0) throw new Error('Usage: npm run -s feed:replay -- FILE...');
  for (const file of files) {
    const { cleanings, failedSyncs } = replay(readSyncs(file));
    console.log(
      JSON.stringify({ cleanings: cleanings.map(({ date, status }) => ({ date, status })), failedSyncs }),
    );
  }
});
