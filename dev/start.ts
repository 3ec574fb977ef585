/** `npm run dev`: prepares the database, then runs the API, Metro, the preview and the inbox. */

import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import {
  createApiCommand,
  createEnvironment,
  createMailCommand,
  DEV_SIGNUP_TOKEN,
  DEV_STACK,
  PREPARE_DATABASE_COMMAND,
  VITE_CONFIG_OPTION,
} from './environment';

const host = process.env.DEV_HOST ?? '127.0.0.1';
const { ports } = DEV_STACK;
const env = { ...process.env, ...createEnvironment(DEV_STACK) };

console.log('Preparing the database. The first run loads the demo data.');
const preparation = spawnSync(PREPARE_DATABASE_COMMAND, {
  shell: true,
  stdio: 'inherit',
  env,
});
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`
  Preview   http://localhost:${ports.preview}  (test logins beside the phone)
  Inbox     http://localhost:${ports.inbox}
  API       http://localhost:${ports.api}  (sign-up key: ${DEV_SIGNUP_TOKEN})
  Metro     http://localhost:8081

  Ctrl-C stops them all.
`);

const commands = {
  api: `${createApiCommand(DEV_STACK)} --host ${host} --reload`,
  metro: `react-native start --host ${host} --no-interactive`,
  preview: `vite ${VITE_CONFIG_OPTION}`,
  inbox: createMailCommand(DEV_STACK),
};

concurrently(
  Object.entries(commands).map(([name, command]) => ({ name, command, env })),
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
).result.catch(() => {
  process.exitCode = 1;
});
