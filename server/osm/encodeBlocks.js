// The framed blocks of an .osm.pbf file. Field numbers are those of the format's
// fileformat.proto and osmformat.proto.
import { promisify } from 'node:util';
import { deflate } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { toUnits } from './units.js';

/** What osmium puts in one block. It keeps a block far below the format's 32 MiB. */
export const OBJECTS_PER_BLOCK = 8000;

const MEMBER_TYPES = { node: 0, way: 1, relation: 2 };
const compress = promisify(deflate);

/** A packed field of each value's step from the one before. */
function writeDeltas(pbf, field, items, valueOf = (item) => item) {
  pbf.writeMessage(field, () => {
    let last = 0;
    for (const item of items) {
      const value = valueOf(item);
      pbf.writeSVarint(value - last);
      last = value;
    }
  });
}

function encode(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

async function frame(type, content) {
  const compressed = await compress(content, { level: 1 });
  const blob = encode((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, compressed);
  });
  const header = encode((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

export const encodeHeaderBlock = ({ timeS } = {}) =>
  frame(
    'OSMHeader',
    encode((pbf) => {
      pbf.writeStringField(4, 'OsmSchema-V0.6');
      pbf.writeStringField(4, 'DenseNodes');
      pbf.writeStringField(16, 'twisty');
      if (timeS) pbf.writeVarintField(32, timeS);
    }),
  );

function writeNodes(group, nodes, stringId) {
  const keysAndValues = [];
  for (const { tags } of nodes) {
    for (const key in tags) keysAndValues.push(stringId(key), stringId(tags[key]));
    keysAndValues.push(0);
  }
  group.writeMessage(2, (_, dense) => {
    writeDeltas(dense, 1, nodes, ({ id }) => id);
    writeDeltas(dense, 8, nodes, ({ lat }) => toUnits(lat));
    writeDeltas(dense, 9, nodes, ({ lng }) => toUnits(lng));
    dense.writePackedVarint(10, keysAndValues);
  });
}

function writeIdAndTags(pbf, { id, tags }, stringId) {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags ?? {}).map(stringId));
  pbf.writePackedVarint(3, Object.values(tags ?? {}).map(stringId));
}

function writeWays(group, ways, stringId) {
  const writeWay = (way, pbf) => {
    writeIdAndTags(pbf, way, stringId);
    writeDeltas(pbf, 8, way.refs);
  };
  for (const way of ways) group.writeMessage(3, writeWay, way);
}

function writeRelations(group, relations, stringId) {
  const writeRelation = (relation, pbf) => {
    const column = (read) => relation.members.map(read);
    const roles = column(({ role }) => stringId(role ?? ''));
    const types = column(({ type }) => MEMBER_TYPES[type]);
    writeIdAndTags(pbf, relation, stringId);
    pbf.writePackedVarint(8, roles);
    writeDeltas(pbf, 9, relation.members, ({ ref }) => ref);
    pbf.writePackedVarint(10, types);
  };
  for (const relation of relations) group.writeMessage(4, writeRelation, relation);
}

const GROUP_WRITERS = { nodes: writeNodes, ways: writeWays, relations: writeRelations };

/** One block of objects of one kind: 'nodes', 'ways' or 'relations'. */
function encodeDataBlock(kind, objects) {
  const stringIds = new Map();
  const stringId = (text) => {
    if (!stringIds.has(text)) stringIds.set(text, stringIds.size + 1);
    return stringIds.get(text);
  };
  const group = encode((pbf) => GROUP_WRITERS[kind](pbf, objects, stringId));
  const block = encode((pbf) => {
    pbf.writeMessage(1, (_, table) => {
      // String 0 ends a node's tags, so it stands for no text, not even an empty one.
      for (const text of ['', ...stringIds.keys()]) table.writeStringField(1, text);
    });
    pbf.writeBytesField(2, group);
  });
  return frame('OSMData', block);
}

/** Any number of objects of one kind, as blocks to add to a file. */
export async function encodeObjects(kind, objects) {
  const blocks = [];
  for (let start = 0; start < objects.length; start += OBJECTS_PER_BLOCK) {
    blocks.push(encodeDataBlock(kind, objects.slice(start, start + OBJECTS_PER_BLOCK)));
  }
  return Buffer.concat(await Promise.all(blocks));
}
