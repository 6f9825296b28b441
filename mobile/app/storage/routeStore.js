// A saved route is a small summary, which the list reads, and a large body, which the summary names.
import { z } from 'zod';
import { ROUTE_UPGRADES, routeSchema } from '../../../core/routeSchema.js';
import { summaryOf } from '../../../core/savedRoutes.js';
import { tripTypeSchema } from '../../../core/schemas.js';
import { newId } from '../utils/newId';
import { defineCollection } from './collection';
import { largeStore } from './largeStore';

const summaries = defineCollection(
  'routes',
  z.object({
    id: z.string(),
    name: z.string(),
    tripType: tripTypeSchema,
    status: z.enum(['draft', 'built', 'stale']),
    distanceM: z.number(),
    roadCount: z.int(),
    updatedAt: z.iso.datetime(),
    fingerprint: z.number(),
    bodyId: z.string(),
  }),
);
const bodies = defineCollection('route-bodies', routeSchema, ROUTE_UPGRADES, largeStore);

const ignore = () => {};

async function removeBodies(id, keptBodyId) {
  const unused = (await bodies.ids()).filter(
    (bodyId) => bodyId.startsWith(`${id}.`) && bodyId !== keptBodyId,
  );
  await Promise.all(unused.map((bodyId) => bodies.at(bodyId).erase()));
}

export const routeStore = {
  /** Resolves to `{ summaries, unreadableIds }`, newest first. */
  async list() {
    const { values, unreadableIds } = await summaries.readAll();
    values.sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
    return { summaries: values, unreadableIds };
  },

  async load(id) {
    const summary = await summaries.at(id).read();
    const route = summary && (await bodies.at(summary.bodyId).read());
    if (!route) throw new Error(`Route ${id} is not on this device`);
    return route;
  },

  /** The old copy stays whole until the summary names the new one, which is a single write. */
  async save(route) {
    const bodyId = `${route.id}.${newId()}`;
    try {
      await bodies.at(bodyId).write(route);
      await summaries.at(route.id).write({ ...summaryOf(route), bodyId });
    } catch (error) {
      await bodies.at(bodyId).remove().catch(ignore);
      throw error;
    }
    // The route is saved by now. What is left over goes with its next save.
    await removeBodies(route.id, bodyId).catch(ignore);
  },

  async remove(id) {
    await removeBodies(id);
    await summaries.at(id).erase();
  },
};
