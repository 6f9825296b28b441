// What is too large for memory waits on disk: a folder for each name, and in it a file for each key.
import { appendFileSync, existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PbfReader, PbfWriter } from 'pbf';
import { toDegrees, toUnits } from '../../osm/units.js';

const MAX_HELD_BYTES = 16 * 2 ** 20;
const [WAY, POINT, VALUE] = [1, 2, 3];
/** Stands in a line for a node that the extract lacks. */
const NOWHERE = 2 ** 31;

const fileNameOf = (key) => (typeof key === 'number' ? `n${key}` : `s${encodeURIComponent(key)}`);
const keyOf = (name) => (name[0] === 'n' ? +name.slice(1) : decodeURIComponent(name.slice(1)));
const byId = (a, b) => a.id - b.id || a.type?.localeCompare(b.type);

function writeWay(pbf, { id, data, refs, line, nodeTags }) {
  pbf.writeDouble(id);
  pbf.writeString(JSON.stringify(nodeTags ? [data, nodeTags] : [data]));
  pbf.writeVarint(refs.length);
  let [lastRef, lastX, lastY] = [0, 0, 0];
  for (let i = 0; i < refs.length; i++) {
    const x = line[i] ? toUnits(line[i][0]) : NOWHERE;
    const y = line[i] ? toUnits(line[i][1]) : lastY;
    pbf.writeSVarint(refs[i] - lastRef);
    pbf.writeSVarint(x - lastX);
    pbf.writeSVarint(y - lastY);
    lastRef = refs[i];
    lastX = x;
    lastY = y;
  }
}

function readWay(pbf) {
  const id = pbf.readDouble();
  const [data, nodeTags = null] = JSON.parse(pbf.readString());
  const way = { id, data, refs: [], line: [], nodeTags };
  for (let left = pbf.readVarint(), ref = 0, x = 0, y = 0; left > 0; left--) {
    way.refs.push((ref += pbf.readSVarint()));
    x += pbf.readSVarint();
    y += pbf.readSVarint();
    way.line.push(x === NOWHERE ? null : [toDegrees(x), toDegrees(y)]);
  }
  return way;
}

function writePoint(pbf, { id, type, lng, lat, data }) {
  for (const number of [id, lng, lat]) pbf.writeDouble(number);
  pbf.writeString(JSON.stringify([type, data]));
}

function readPoint(pbf) {
  const [id, lng, lat] = [pbf.readDouble(), pbf.readDouble(), pbf.readDouble()];
  const [type, data] = JSON.parse(pbf.readString());
  return { id, type, lng, lat, data };
}

const writeValue = (pbf, value) => pbf.writeString(JSON.stringify(value));

/** Any number of these may write at once, since each append is of whole records. Flush at the end. */
export function createSpillWriter(folder) {
  const held = new Map();
  let heldBytes = 0;

  function flush() {
    for (const [name, files] of held) {
      mkdirSync(path.join(folder, name), { recursive: true });
      for (const [key, pbf] of files) {
        appendFileSync(path.join(folder, name, fileNameOf(key)), pbf.finish());
      }
    }
    held.clear();
    heldBytes = 0;
  }

  const adder = (kind, write) => (name, key, record) => {
    if (!held.has(name)) held.set(name, new Map());
    const files = held.get(name);
    if (!files.has(key)) files.set(key, new PbfWriter());
    const pbf = files.get(key);
    const before = pbf.pos;
    pbf.writeVarint(kind);
    write(pbf, record);
    if ((heldBytes += pbf.pos - before) > MAX_HELD_BYTES) flush();
  };

  return {
    addWay: adder(WAY, writeWay),
    addPoint: adder(POINT, writePoint),
    addValue: adder(VALUE, writeValue),
    flush,
  };
}

/** All that was written under a name and key: `{ ways, points, values }`. */
export function readSpill(folder, name, key) {
  const [ways, points, values] = [[], [], []];
  const file = path.join(folder, name, fileNameOf(key));
  const pbf = new PbfReader(existsSync(file) ? readFileSync(file) : undefined);
  while (pbf.pos < pbf.length) {
    const kind = pbf.readVarint();
    if (kind === WAY) ways.push(readWay(pbf));
    else if (kind === POINT) points.push(readPoint(pbf));
    else values.push(JSON.parse(pbf.readString()));
  }
  return { ways: ways.sort(byId), points: points.sort(byId), values };
}

export function spilledKeys(folder, name) {
  const files = existsSync(path.join(folder, name)) ? readdirSync(path.join(folder, name)) : [];
  return files.map(keyOf).sort((a, b) => (a < b ? -1 : 1));
}
