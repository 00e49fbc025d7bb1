import { join } from 'node:path';
import { ROOT } from '../scripts/bundleFunctions';
import { PORT_OFFSET } from './addresses';

/** This stack's own folder, for its logs and its clock. The emulator's workers run from a bundle, and so are told where it is. */
export const SCRATCH =
  process.env.DANJANG_SCRATCH ?? join(ROOT, '.cache', PORT_OFFSET === 0 ? '' : `offset-${PORT_OFFSET}`);
