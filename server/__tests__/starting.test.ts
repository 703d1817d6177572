import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

const main = join(__dirname, '..', 'main.ts');

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a number from 1 to 65535, not "eighty".'],
  [{ FORECAST_DIR: main }, 'FORECAST_DIR must name a folder'],
  [{ FORECAST_DIR: '' }, 'FORECAST_DIR must name a folder'],
  [{ FORECAST_DIR: __dirname, PATH: __dirname }, 'apt-get install libeccodes-tools'],
])('a bad setting stops the server with the cause (%#)', (settings, cause) => {
  const { status, stderr } = spawnSync(process.execPath, ['--require', 'tsx/cjs', main], {
    env: { NODE_ENV: 'test', ...settings },
    encoding: 'utf8',
    timeout: 60_000,
  });
  expect([status, stderr]).toEqual([1, expect.stringContaining(cause)]);
});
