import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import type { Clock } from '@domain/ports';

// A file, because the emulator's workers must read the offset without waiting.
const OFFSET_FILE = join(tmpdir(), `danjang-clock-${userInfo().username}`);

export const clockOffset = (): number => Number(readFileSync(OFFSET_FILE, 'utf8'));

export function setClockOffset(offset: number): void {
  writeFileSync(`${OFFSET_FILE}.new`, String(offset));
  renameSync(`${OFFSET_FILE}.new`, OFFSET_FILE);
}

export const devClock: Clock = { now: () => Date.now() + clockOffset() };
