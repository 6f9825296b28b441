// Reads and touches the visible map.
import assert from 'node:assert/strict';
import { eventually } from './app.js';

/** Waits until the map has stopped moving and has drawn all that it was given. */
export const mapAtRest = (app) =>
  eventually(async () => {
    const isAtRest = await app.part('map').evaluate(async ({ map }) => {
      const isIdle = () => map.loaded() && !map.isMoving();
      if (!isIdle()) return false;
      await new Promise((resolve) => setTimeout(resolve, 300));
      return isIdle();
    });
    assert.ok(isAtRest, 'the map never came to rest');
  });

/** The strokes in a layer ('found', 'route' or 'marked'): `{ key, color, width, z, line }`. */
export async function strokesIn(app, layer) {
  await mapAtRest(app);
  return app.part('map').evaluate(async ({ map }, name) => {
    const { features } = await map.getSource(name).getData();
    return features.map(({ properties, geometry }) => ({
      ...properties,
      line: geometry.coordinates,
    }));
  }, layer);
}

/** The coloured line of each road in a layer, by segment id. */
export async function shadesIn(app, layer) {
  const shades = (await strokesIn(app, layer)).filter(({ key }) => key.endsWith(' shade'));
  return new Map(shades.map((stroke) => [stroke.key.split(' ')[0], stroke]));
}

/** Where a coordinate is on the page. */
const onScreen = (app, coordinate) =>
  app.part('map').evaluate((element, lngLat) => {
    const { x, y } = element.map.project(lngLat);
    const { left, top } = element.getBoundingClientRect();
    return { x: left + x, y: top + y };
  }, coordinate);

export async function tapMap(app, coordinate, { dx = 0, dy = 0 } = {}) {
  await mapAtRest(app);
  const { x, y } = await onScreen(app, coordinate);
  await app.page.mouse.click(x + dx, y + dy);
}

/** Puts a coordinate in the clear upper part of the map, as a rider's pan and pinch would. */
export async function moveMap(app, coordinate, zoom) {
  await mapAtRest(app);
  await app
    .part('map')
    .evaluate(
      ({ map, clientHeight }, camera) =>
        void map.easeTo(
          { ...camera, offset: [0, -clientHeight / 6], duration: 0 },
          { originalEvent: {} },
        ),
      { center: coordinate, zoom },
    );
  await mapAtRest(app);
}
