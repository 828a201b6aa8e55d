import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { test as baseTest, expect } from '@playwright/test';
import { sendRequest } from './api';
import { API_PORT, getApiUrl, getDatabaseUrl } from './environment';

const PORT = API_PORT + 2;
const BUILD_TIMEOUT_MS = 600_000;
const STARTUP_TIMEOUT_MS = 60_000;

const runProgram = promisify(execFile);

// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
async function provideEmptyServer({}, runTest) {
  const directory = await mkdtemp(join(tmpdir(), 'lontar-e2e-'));
  await runProgram('go', ['build', '-o', directory, './dev', './cmd/lontar'], {
    cwd: 'server',
  });

  const env = {
    ...process.env,
    DATABASE_URL: getDatabaseUrl(PORT),
    DATA_DIRECTORY: directory,
    HTTP_ADDR: `localhost:${PORT}`,
    LOAD_SAMPLE_DATA: 'false',
    RESET_DATABASE: 'true',
  };
  const serverProcess = spawn(join(directory, 'dev'), {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(serverProcess, 'exit');
  try {
    await expect(() => sendRequest('GET', `${getApiUrl(PORT)}/health`)).toPass({
      timeout: STARTUP_TIMEOUT_MS,
    });
    await runTest({
      port: PORT,
      runLontar: (...commandArguments) =>
        runProgram(join(directory, 'lontar'), commandArguments, { env }),
    });
  } finally {
    serverProcess.kill();
    await exited;
    await rm(directory, { recursive: true });
  }
}

/** `emptyServer` is a second dev server on an empty database. `runLontar` runs the production binary on that database. */
export const test = baseTest.extend({
  emptyServer: [provideEmptyServer, { timeout: BUILD_TIMEOUT_MS }],
});
