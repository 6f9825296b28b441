// The ride under way, kept so that it outlives the app, and the logs of finished rides.
import { z } from 'zod';
import { progressOf } from '../../../core/guidance/session.js';
import { rideLogOf, unfinishedLogOf } from '../../../core/guidance/summary.js';
import { placeSchema, tripTypeSchema } from '../../../core/schemas.js';
import { defineCollection } from './collection';
import { largeStore } from './largeStore';
import { defineRecord } from './record';

const SAVE_EVERY_MS = 10_000;

/** The flat route that guidance takes. Version 1 stored its routes so, and they are read as they are. */
const routeSchema = z.looseObject({
  id: z.string(),
  name: z.string(),
  tripType: tripTypeSchema,
  origin: placeSchema,
  destination: placeSchema.nullable(),
  segments: z.array(z.looseObject({ id: z.string(), geometry: z.custom(Array.isArray) })),
  spans: z.array(z.looseObject({})),
});

const progressSchema = z.looseObject({
  picks: z.array(z.looseObject({ id: z.string(), status: z.string() })),
  alongM: z.number(),
  startedAt: z.number(),
  heardAt: z.number(),
  riddenM: z.number(),
  rerouteCount: z.int(),
});

/** Large, so written only when the line changes. */
const rideRecord = defineRecord(
  'ride',
  z.object({
    id: z.string(),
    route: routeSchema,
    plan: z.looseObject({ polyline: z.string() }),
    progress: progressSchema,
  }),
  [],
  largeStore,
);

const progressRecord = defineRecord(
  'ride-progress',
  z.object({ id: z.string(), progress: progressSchema }),
);

export const rideLogs = defineCollection(
  'ride-logs',
  z.object({
    id: z.string(),
    routeId: z.string(),
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime(),
    distanceM: z.number(),
    rerouteCount: z.int(),
  }),
);

/** A function to call with each new session. It writes what has changed, now and then. */
export function keepRide(id) {
  let kept = {};
  return async (session) => {
    const { route, course, picks, stops, barriers } = session;
    const done = [...picks, ...stops].filter(({ status }) => status !== 'open');
    const doneCount = done.length + barriers.length;
    const isNewLine = course !== kept.course;
    const isDue = doneCount !== kept.doneCount || Math.abs(Date.now() - kept.at) >= SAVE_EVERY_MS;
    if (!isNewLine && !isDue) return;
    kept = { course, doneCount, at: Date.now() };
    const progress = progressOf(session);
    if (isNewLine) await rideRecord.write({ id, route, plan: course.plan, progress });
    else await progressRecord.write({ id, progress });
  };
}

/** The ride that the app was killed in, or null. */
export async function readUnfinishedRide() {
  const ride = await rideRecord.read();
  if (!ride) return null;
  const latest = await progressRecord.read();
  // Progress is measured along one line, and the app may have died just after taking another.
  const isCurrent =
    latest?.id === ride.id &&
    latest.progress.rerouteCount === ride.progress.rerouteCount &&
    latest.progress.heardAt >= ride.progress.heardAt;
  return isCurrent ? { ...ride, progress: latest.progress } : ride;
}

export const forgetRide = () => Promise.all([rideRecord.remove(), progressRecord.remove()]);

/** A log is stored under its ride's id, so a ride that is closed twice still has only one. */
async function saveLog(log) {
  await rideLogs.at(log.id).write(log);
  await forgetRide();
}

export const closeRide = (session, id) =>
  session.isCalledOff ? forgetRide() : saveLog(rideLogOf(session, id));

/** Turns the stored ride, if there is one, into its log. */
export async function closeUnfinishedRide() {
  const ride = await readUnfinishedRide();
  if (ride) await saveLog(unfinishedLogOf(ride));
}
