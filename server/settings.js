import path from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { z } from 'zod';
import { UserError } from './errors.js';

const BUILT_WEB_APP = fileURLToPath(new URL('../mobile/dist', import.meta.url));

const folder = z.string().transform((name) => path.resolve(name));
const webUrl = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });
const baseUrl = webUrl.transform((url) => url.replace(/\/+$/, ''));
const wholeNumber = (min, max) =>
  z.coerce
    .number({ error: `must be a whole number from ${min} to ${max}` })
    .int()
    .min(min)
    .max(max);

const environmentSchema = z.object({
  TWISTY_DATA: folder.default(envPaths('twisty', { suffix: '' }).data),
  TWISTY_WEB_APP: folder.default(BUILT_WEB_APP),
  TWISTY_RATE_LIMIT: wholeNumber(1, 1_000_000_000).default(1200),
  TWISTY_TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
          error: 'must list IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
        }),
      ),
    )
    .optional(),
  PORT: wholeNumber(0, 65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database')
    .optional(),
  VALHALLA_URL: baseUrl.optional(),
  WEATHER_URL: baseUrl.optional(),
  SATELLITE_TILE_URL: webUrl
    .refine(
      (url) => ['{z}', '{x}', '{y}'].every((part) => url.includes(part)),
      'must hold {z}, {x} and {y}',
    )
    .refine((url) => !URL.parse(url)?.host.includes('{'), 'must name one host, with no {s}')
    .optional(),
});

/** The server's settings. A blank variable counts as unset. */
export function readSettings(environment = process.env) {
  const given = Object.keys(environmentSchema.shape).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) throw new UserError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  return {
    dataFolder: data.TWISTY_DATA,
    webAppFolder: data.TWISTY_WEB_APP,
    requestsPerMinute: data.TWISTY_RATE_LIMIT,
    trustedProxies: data.TWISTY_TRUST_PROXY ?? null,
    port: data.PORT,
    host: data.HOST,
    databaseUrl: data.DATABASE_URL ?? null,
    valhallaUrl: data.VALHALLA_URL ?? null,
    weatherUrl: data.WEATHER_URL ?? null,
    satelliteTileUrl: data.SATELLITE_TILE_URL ?? null,
  };
}
