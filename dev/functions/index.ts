import { createFunctions } from '@server/createFunctions';
import type { Services } from '@server/services';
import { remoteServices } from '../standIns/remote';

let services: Services | undefined;

module.exports = createFunctions(() => (services ??= remoteServices()));
