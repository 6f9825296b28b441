// Small made-up maps for tests, drawn in metres east and north of an origin:
//
//   const map = madeUpMap();
//   const pass = map.hairpins([0, 0], { legs: 8 });
//   map.road(pass, { name: 'Pass Road' });
//   map.road(map.line([0, 0], [-2000, 0]));
//   map.place(map.at(0, 0), 'Lowtown');
//   const path = await map.save();
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { METRES_PER_DEGREE, wrapDegrees } from '../../core/geometry.js';
import { createMapBuilder } from '../osm/mapBuilder.js';

let folder;
let fileCount = 0;

/** A fresh path for an extract, in a folder that goes when the process ends. */
export function scratchExtractPath() {
  if (!folder) {
    folder = mkdtempSync(join(tmpdir(), 'twisty-map-'));
    process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  }
  return join(folder, `made-up-${++fileCount}.osm.pbf`);
}

const round = (degrees) => Math.round(degrees * 1e7) / 1e7;
const steps = (count) => Array.from({ length: count + 1 }, (_, i) => i / count);

/** The map builder (addNode, addWay, addRelation, toExtract, write), with shapes and shorthands. */
export function madeUpMap({ origin = [8.5, 46.5], firstId = 1 } = {}) {
  const builder = createMapBuilder({ firstId });
  const squeeze = Math.cos((origin[1] * Math.PI) / 180);

  /** The coordinate so many metres east and north of the origin. */
  const at = (east, north) => [
    round(wrapDegrees(origin[0] + east / METRES_PER_DEGREE / squeeze)),
    round(origin[1] + north / METRES_PER_DEGREE),
  ];
  const line = (...corners) => corners.map((corner) => at(...corner));

  /** A line from one spot to another that swings from side to side. */
  function wave([fromX, fromY], [toX, toY], { bends = 10, swingM = 40 } = {}) {
    const [spanX, spanY] = [toX - fromX, toY - fromY];
    return steps(bends * 6).map((share) => {
      const aside = (swingM * Math.sin(share * bends * Math.PI)) / Math.hypot(spanX, spanY);
      return at(fromX + spanX * share - spanY * aside, fromY + spanY * share + spanX * aside);
    });
  }

  /** East-west legs joined by half circles, climbing north. It starts heading east. */
  function hairpins([x, y], { legs = 6, legM = 200, radiusM = 20 } = {}) {
    const corners = [[x, y]];
    for (let leg = 0; leg < legs; leg++) {
      const [endX, side] = leg % 2 ? [x, -1] : [x + legM, 1];
      const centreY = y + (2 * leg + 1) * radiusM;
      for (const share of leg < legs - 1 ? steps(6) : [0]) {
        const angle = share * Math.PI;
        corners.push([
          endX + side * radiusM * Math.sin(angle),
          centreY - radiusM * Math.cos(angle),
        ]);
      }
    }
    return line(...corners);
  }

  /** A closed anticlockwise ring that starts at its easternmost point. */
  function ring([x, y], radiusM, { bends = 0, swingM = 0 } = {}) {
    return steps(Math.max(24, bends * 6)).map((share) => {
      const angle = 2 * Math.PI * (share % 1);
      const reach = radiusM + swingM * Math.sin((angle * bends) / 2);
      return at(x + reach * Math.cos(angle), y + reach * Math.sin(angle));
    });
  }

  return {
    ...builder,
    at,
    line,
    wave,
    hairpins,
    ring,
    road: (coordinates, tags) => builder.addWay(coordinates, { highway: 'secondary', ...tags }),
    place: (coordinate, name, tags) =>
      builder.addNode(coordinate, { place: 'town', name, ...tags }),
    /** Writes the map to a scratch file, and returns its path. */
    async save() {
      const path = scratchExtractPath();
      await builder.write(path);
      return path;
    },
  };
}
