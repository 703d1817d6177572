import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

// Metro's config loads TypeScript through tsx, which Jest's sandbox cannot, so it gets a process of its own.
const ASK = `
  const metro = (request, response) => response.end('"from Metro"');
  const server = require('node:http').createServer(require('./metro.config.js').server.enhanceMiddleware(metro));
  server.listen(0, '127.0.0.1', async () => {
    const ask = async (path) => {
      const reply = await fetch('http://127.0.0.1:' + server.address().port + path);
      return { source: reply.headers.get('X-Forecast-Source'), body: await reply.json() };
    };
    console.log(JSON.stringify([await ask('/forecast?lat=52.5&lon=13.4'), await ask('/index.ts.bundle')]));
    server.close().closeAllConnections();
  });
`;

test('the dev server answers /forecast with the sample, and leaves the rest to Metro', () => {
  const [forecast, bundle] = JSON.parse(
    execFileSync(process.execPath, ['--eval', ASK], {
      cwd: resolve(__dirname, '../../..'),
      encoding: 'utf8',
    }),
  );
  expect(forecast.source).toBe('sample');
  expect(forecast.body[0]).toMatchObject({ time: expect.any(String), pressureHpa: expect.any(Number) });
  expect(bundle.body).toBe('from Metro');
});
