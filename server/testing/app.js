import assert from 'node:assert/strict';
import { createShell } from '../http/shell.js';
import { readSettings } from '../settings.js';

/**
 * The real HTTP shell round some endpoints, for `app.inject()`. A reply that its schema does not
 * describe in full becomes a 500, and the cause of any 500 is printed.
 */
export async function testApp(addEndpoints, services = {}) {
  const settings = { ...readSettings({ TWISTY_RATE_LIMIT: '1000000' }), ...services.settings };
  const app = await createShell(settings, { onFailure: (error) => console.error(error) });
  app.setSerializerCompiler(({ schema }) => (reply) => {
    const json = JSON.stringify(reply);
    assert.deepEqual(JSON.parse(json), schema.parse(JSON.parse(json)));
    return json;
  });
  await addEndpoints(app, { ...services, settings });
  return app;
}
