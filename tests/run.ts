import { once } from 'node:events';
import { chromiumPath } from '../dev/prerequisites';
import { launch, supervise } from '../dev/processes';
import { startStack, warmCallables } from '../dev/stack';
import { serveWebBuild } from '../dev/webBuild';

const VITEST = ['unit', 'rules', 'server', 'reminders'];
const SUITES = [...VITEST, 'native', 'e2e'];

// Far from Seoul and with daylight saving, so that any use of the machine's own zone shows.
const ENV = { TZ: 'America/Los_Angeles' };

// On two cores, Java's optimising compiler costs the Firestore emulator more than it wins back in a test run.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

supervise(async () => {
  const [name, ...extra] = process.argv.slice(2);
  if (name && !SUITES.includes(name)) throw new Error(`No suite "${name}". There are: ${SUITES.join(', ')}.`);
  const chosen = name ? [name] : SUITES;
  const failed = [];

  async function run(tool, ...args) {
    const [code] = await once(launch(tool, [...args, ...extra], ENV, 'inherit'), 'exit');
    if (code !== 0) failed.push(tool);
  }

  async function inNode() {
    if (!name) await run('vitest', 'run');
    else if (VITEST.includes(name)) await run('vitest', 'run', `tests/${name}/`);
    if (chosen.includes('native')) await run('jest', '--config', 'tests/native/jest.config.js');
  }

  async function inBrowser() {
    await Promise.all([serveWebBuild(), warmCallables()]);
    await run('playwright', 'test', '--config', 'tests/e2e');
  }

  if (chosen.includes('e2e')) chromiumPath();
  if (chosen.some((suite) => suite !== 'unit' && suite !== 'native')) await startStack();
  // The browser tests leave half of two cores idle. The others use emulator projects and clocks of their own.
  await Promise.all([inNode(), chosen.includes('e2e') && inBrowser()]);

  if (chosen.includes('unit') && !process.env.TEST_S3_BUCKET_URL) {
    console.log('Skipped the media store contract on an S3 server, because TEST_S3_BUCKET_URL is not set.');
  }
  if (failed.length > 0) throw new Error(`Tests failed in: ${failed.join(', ')}.`);
  console.log(`All suites passed: ${chosen.join(', ')}.`);
});
