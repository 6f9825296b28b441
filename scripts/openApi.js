// npm run openapi writes docs/openapi.json.
import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { readSettings } from '../server/settings.js';
import { addEndpoints } from '../server/http/app.js';
import { errorReplySchema } from '../server/http/errorReplies.js';
import { createShell } from '../server/http/shell.js';

export const OPEN_API_FILE = new URL('../docs/openapi.json', import.meta.url);

const refusal = errorReplySchema.meta({ id: 'Refusal', description: 'A refusal or a fault.' });

/** The OpenAPI document, made from the endpoints' own schemas. */
export async function describeApi() {
  const settings = readSettings({});
  const app = await createShell(settings);
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Twisty Road Route Planner', version: '1' } },
    transform: ({ schema, ...route }) =>
      jsonSchemaTransform({
        ...route,
        schema: { ...schema, response: { ...schema?.response, default: refusal } },
      }),
    transformObject: jsonSchemaTransformObject,
  });
  addEndpoints(app, { settings });
  await app.ready();
  return JSON.parse(JSON.stringify(app.swagger()));
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  writeFileSync(OPEN_API_FILE, `${JSON.stringify(await describeApi(), null, 2)}\n`);
}
