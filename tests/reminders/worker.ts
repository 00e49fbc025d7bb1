import { createGatewaySender } from '@server/notices/gateway';
import { runJob } from '../../dev/jobs';
import { createBackend } from '../../dev/standIns';

// A sendReminders in a process of its own, for a test to kill.
const [projectId, url, token, now] = process.argv.slice(2);
const { services, functions } = createBackend(projectId, { now: () => Number(now) });
services.push = createGatewaySender({ url, token, bundleId: 'app', clock: services.clock });
void runJob(functions, 'sendReminders');
