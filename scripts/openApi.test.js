import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { describeApi, OPEN_API_FILE } from './openApi.js';

const api = await describeApi();

test('docs/openapi.json matches the endpoints', () => {
  const written = JSON.parse(readFileSync(OPEN_API_FILE, 'utf8'));
  assert.deepEqual(written, api, 'docs/openapi.json is out of date: run `npm run openapi`.');
});

test('docs/api.md names every endpoint', () => {
  const manual = readFileSync(new URL('../docs/api.md', import.meta.url), 'utf8');
  for (const [path, methods] of Object.entries(api.paths)) {
    for (const method of Object.keys(methods)) {
      assert.ok(manual.includes(`${method.toUpperCase()} ${path}`), `${method} ${path} is missing`);
    }
  }
});
