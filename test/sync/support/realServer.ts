import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

const SERVER_DIRECTORY = join(__dirname, '../../../server');

/** Starts the real server on a new PostgreSQL database, with the operator controls of the in-memory server. */
export async function startRealServer() {
  if (!existsSync(join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are missing. Run `npm ci --prefix server`.");
  }
  const child = fork('test/support/controlledServer.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  let errorOutput = '';
  child.stderr.on('data', (data) => (errorOutput += data));
  const exit = once(child, 'exit');

  async function receiveMessage() {
    const failure = exit.then(() => Promise.reject(new Error(`The sync server exited:\n${errorOutput}`)));
    const [message] = await Promise.race([once(child, 'message'), failure]);
    return message;
  }

  function sendCommand(command) {
    child.send(command);
    return receiveMessage();
  }

  const { port } = await receiveMessage();
  return {
    url: `http://127.0.0.1:${port}`,
    advanceClock: (milliseconds) => sendCommand({ name: 'advanceClock', milliseconds }),
    resetAccounts: () => sendCommand({ name: 'resetAccounts' }),
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
