import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../test-support/server.ts';
import { serverForFile } from './support.ts';

const server = await serverForFile();
const get = (path, headers = {}) => fetch(server.url + path, { headers });
const scriptOf = async (path) => /<script[^>]* src="([^"]+)"/.exec(await (await get(path)).text())[1];

test('guest links get the light page, and every other page the app', async () => {
  for (const path of [
    '/j/ABCDEFGHJK',
    '/j/ABCDEFGHJK/',
    '/j/ABCDEFGHJK?from=poster',
    '/J/ABCDEFGHJK',
    '/t',
    '/v/any',
    '/v/any/join',
  ]) {
    expect(await scriptOf(path)).toMatch(/^\/assets\/guest-/);
  }
  for (const path of ['/', '/business', '/business/any/settings'])
    expect(await scriptOf(path)).toMatch(/^\/assets\/index-/);
});

test.each(['br', 'gzip'])('scripts come as %s, and are cached for good', async (encoding) => {
  const response = await get(await scriptOf('/t'), { 'Accept-Encoding': encoding });
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-encoding': encoding,
    'content-type': expect.stringContaining('javascript'),
    'cache-control': 'public, max-age=31536000, immutable',
    vary: 'Accept-Encoding',
  });
});

test('a page is compressed, and checked for changes each time', async () => {
  const { headers } = await get('/t', { 'Accept-Encoding': 'br' });
  expect([headers.get('Content-Encoding'), headers.get('Cache-Control')]).toEqual(['br', 'no-cache']);
  expect((await get('/t', { 'Accept-Encoding': 'br', 'If-None-Match': headers.get('ETag') })).status).toBe(304);
});

test('pages allow only this server’s own scripts, and send no referrer', async () => {
  const { headers } = await get('/j/ABCDEFGHJK');
  const policy = headers.get('Content-Security-Policy');
  expect(policy.split('; ')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"]),
  );
  expect(policy).not.toMatch(/unsafe|\*/);
  expect(headers.get('Referrer-Policy')).toBe('no-referrer');
});

test.each(['/assets/gone.js', '/assets/gone', '/package.json', '/assets/..%2f..%2f..%2fpackage.json', '/%00.js'])(
  '%s is not found, and that is not cached for good',
  async (path) => {
    const { status, headers } = await get(path);
    expect([status, headers.get('Cache-Control')]).toEqual([404, null]);
  },
);

test.each(['bytes=99999999-', 'bytes=5-2'])('the range %s gets the whole page', async (Range) => {
  expect((await get('/', { Range })).status).toBe(200);
});

test('an offer to upgrade to HTTP/2 is ignored', async () => {
  const headers = { Connection: 'Upgrade', Upgrade: 'h2c', apikey: server.config.supabaseKey };
  const sent = request(`${server.url}/rest/v1/rpc/get_venue`, { method: 'POST', headers }).end('{"join_code":"x"}');
  const [response] = await once(sent, 'response');
  expect(await json(response)).toMatchObject({ message: 'venue_not_found' });
});

test('only the app may run WebAssembly, and with no Radar key no page may reach Radar', async () => {
  const policy = (await get('/scan')).headers.get('Content-Security-Policy');
  expect(policy.split('; ')).toContain("script-src 'self' 'wasm-unsafe-eval'");
  expect(policy).not.toContain('radar');
  expect(server.config).not.toHaveProperty('radar');
});

test.each(['apple-app-site-association', 'assetlinks.json'])('with no phone app set, %s is not found', async (name) => {
  expect((await get(`/.well-known/${name}`)).status).toBe(404);
});

test('with a phone app set, both platforms are told which links it opens', async () => {
  const env = {
    VQ_APP_ID: 'com.example.queue',
    VQ_APPLE_TEAM_ID: 'abcde12345',
    VQ_ANDROID_FINGERPRINTS: `${'ab'.repeat(32)}, ${Array(32).fill('0F').join(':')}`,
  };
  const withApp = await startServer({ env });
  onTestFinished(withApp.remove);
  async function read(name) {
    const response = await fetch(`${withApp.url}/.well-known/${name}`, { redirect: 'error' });
    expect(response.headers.get('Content-Type')).toBe('application/json');
    return response.json();
  }

  expect(await read('apple-app-site-association')).toEqual({
    applinks: {
      details: [
        { appIDs: ['ABCDE12345.com.example.queue'], components: [{ '/': '/j/*' }, { '/': '/v/*' }, { '/': '/t' }] },
      ],
    },
  });
  expect(await read('assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.queue',
        sha256_cert_fingerprints: ['AB', '0F'].map((byte) => Array(32).fill(byte).join(':')),
      },
    },
  ]);
});
