import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { preview } from 'vite';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { createDevBridgePlugin } from '../devBridgePlugin';

const rootDirectory = mkdtempSync(join(tmpdir(), 'dev-'));
let server;
let port;

beforeAll(async () => {
  vi.stubEnv('TMPDIR', rootDirectory);
  server = await preview({
    configFile: false,
    root: rootDirectory,
    plugins: [createDevBridgePlugin()],
    preview: { host: '127.0.0.1', port: 0 },
  });
  port = server.httpServer.address().port;
});

afterAll(async () => {
  await server.close();
  vi.unstubAllEnvs();
  rmSync(rootDirectory, { recursive: true });
});

async function requestStatus(headers, method = 'POST') {
  const path = '/__bridge/getStatus';
  const options = { host: '127.0.0.1', port, path, method, headers };
  const [response] = await once(request(options).end(), 'response');
  return { statusCode: response.statusCode, body: await text(response) };
}

it('gives its own pages the loopback address and the code', async () => {
  const { body } = await requestStatus({ origin: `http://127.0.0.1:${port}` });
  expect(JSON.parse(body)).toMatchObject({
    host: '127.0.0.1',
    code: expect.stringMatching(/^\d{6}$/),
  });
});

it.each([
  ['another origin', { origin: 'http://localhost:1' }, 'POST'],
  [
    'another host name',
    { host: 'a.test:1', origin: 'http://a.test:1' },
    'POST',
  ],
  ['a link or an image', {}, 'GET'],
])('refuses a request from %s', async (_source, headers, method) => {
  expect((await requestStatus(headers, method)).statusCode).toBe(403);
});

it('removes the temporary home when the server closes', async () => {
  expect(readdirSync(rootDirectory)).toHaveLength(1);
  await server.close();
  expect(readdirSync(rootDirectory)).toEqual([]);
});
