import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { assertSupportedPlatform } from './platform.js';
import { readSettings } from './settings.js';

test('by default the server is private, calls no one, and keeps data outside the package', () => {
  const settings = readSettings({ HOST: '', PORT: ' ', WEATHER_URL: '' });
  assert.equal(settings.host, '127.0.0.1');
  assert.equal(settings.port, 8080);
  for (const name of ['databaseUrl', 'valhallaUrl', 'weatherUrl', 'satelliteTileUrl']) {
    assert.equal(settings[name], null);
  }
  assert.ok(!settings.dataFolder.startsWith(fileURLToPath(new URL('..', import.meta.url))));
});

test('stray spaces and a final slash change nothing', () => {
  const settings = readSettings({ PORT: ' 90\r', VALHALLA_URL: 'http://router.example:8002/ ' });
  assert.deepEqual([settings.port, settings.valhallaUrl], [90, 'http://router.example:8002']);
});

test('a bad setting is named, and its value is not repeated', () => {
  const cases = [
    ['PORT', 'eighty', /whole number from 0 to 65535/],
    ['PORT', '70000', /whole number from 0 to 65535/],
    ['TWISTY_RATE_LIMIT', '0.5', /whole number from 1/],
    ['TWISTY_TRUST_PROXY', 'true', /IP addresses/],
    ['DATABASE_URL', 'mysql://root:secret@db/twisty', /postgres:\/\//],
    ['WEATHER_URL', 'weather.example:8080', /http/],
    ['SATELLITE_TILE_URL', 'https://imagery.example/', /\{z\}/],
    ['SATELLITE_TILE_URL', 'https://{s}.imagery.example/{z}/{x}/{y}', /one host/],
  ];
  for (const [name, value, cause] of cases) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }) => message.startsWith(name) && cause.test(message) && !message.includes(value),
      `${name}=${value}`,
    );
  }
});

test('an unsupported platform is told where the server does run', () => {
  assertSupportedPlatform({ platform: 'darwin', arch: 'arm64' });
  assert.throws(() => assertSupportedPlatform({ platform: 'win32', arch: 'x64' }), {
    name: 'UserError',
    message: /^win32\/x64 is not supported.*WSL\.$/,
  });
});
