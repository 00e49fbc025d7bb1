import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Clock } from '@domain/ports';
import { SCRATCH } from '../scratch';

// A file, because the emulator's workers must read the offset without waiting.
const OFFSET_FILE = join(SCRATCH, 'clock');

export const clockOffset = (): number => Number(readFileSync(OFFSET_FILE, 'utf8'));

export function setClockOffset(offset: number): void {
  writeFileSync(`${OFFSET_FILE}.new`, String(offset));
  renameSync(`${OFFSET_FILE}.new`, OFFSET_FILE);
}

export const devClock: Clock = { now: () => Date.now() + clockOffset() };
