// One block of an .osm.pbf file. Field numbers are those of the format's osmformat.proto.
import { PbfReader } from 'pbf';

const NO_TAGS = Object.freeze({});
const NO_BYTES = new Uint8Array(0);
const MEMBER_TYPES = ['node', 'way', 'relation'];
const NANODEGREES = 1e9;
const DEFAULT_SCALES = { granularity: 100, timeGranularityMs: 1000, latOffset: 0, lngOffset: 0 };

/** Most of a block's strings belong to objects that nobody asks for, so they decode on demand. */
class StringTable {
  #pbf;
  #starts = [];
  #strings;
  #sought;
  #verdicts;

  constructor(bytes) {
    this.#pbf = new PbfReader(bytes);
    while (this.#pbf.nextField()) this.#starts.push(this.#pbf.pos);
    this.#strings = new Array(this.#starts.length);
  }

  at(index) {
    if (this.#strings[index] === undefined) {
      if (!(index < this.#starts.length)) throw new Error('a tag is missing from its block');
      this.#pbf.pos = this.#starts[index];
      this.#strings[index] = this.#pbf.readString();
    }
    return this.#strings[index];
  }

  isAmong(index, texts) {
    if (this.#sought !== texts) [this.#sought, this.#verdicts] = [texts, []];
    return (this.#verdicts[index] ??= texts.includes(this.at(index)));
  }
}

function isWanted(filter, id, keys, strings) {
  if (filter === true || filter.all || filter.ids?.has(id)) return true;
  return keys.length > 0 && !!filter.keys && keys.some((k) => strings.isAmong(k, filter.keys));
}

function tagsOf(keys, values, strings) {
  if (keys.length === 0) return NO_TAGS;
  const tags = {};
  for (let i = 0; i < keys.length; i++) tags[strings.at(keys[i])] = strings.at(values[i]);
  return tags;
}

function readDeltas(pbf) {
  const values = pbf.readPackedSVarint();
  for (let i = 1; i < values.length; i++) values[i] += values[i - 1];
  return values;
}

const lngOf = (block, raw) => (block.lngOffset + block.granularity * raw) / NANODEGREES;
const latOf = (block, raw) => (block.latOffset + block.granularity * raw) / NANODEGREES;
const isOnGlobe = (lng, lat) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90;

function offerNode(block, filter, id, rawLng, rawLat, keys, values) {
  const lng = lngOf(block, rawLng);
  const lat = latOf(block, rawLat);
  if (!isOnGlobe(lng, lat)) throw new Error(`node ${id} is off the globe`);
  filter.each?.(id, lng, lat);
  if (!isWanted(filter, id, keys, block.strings)) return;
  block.found.nodes.push({ id, lng, lat, tags: tagsOf(keys, values, block.strings) });
}

function readDenseNodes(pbf, block, filter) {
  const columns = { 1: NO_BYTES, 8: NO_BYTES, 9: NO_BYTES, 10: NO_BYTES };
  const end = pbf.readVarint() + pbf.pos;
  for (let field; (field = pbf.nextField(end));) {
    if (field in columns) columns[field] = pbf.readBytes();
  }
  const [ids, lats, lngs, pairs] = Object.values(columns).map((bytes) => new PbfReader(bytes));
  let [id, lat, lng, keys, values] = [0, 0, 0, [], []];
  while (ids.pos < ids.length) {
    id += ids.readSVarint();
    lat += lats.readSVarint();
    lng += lngs.readSVarint();
    if (keys.length > 0) [keys, values] = [[], []];
    for (let key; pairs.pos < pairs.length && (key = pairs.readVarint());) {
      keys.push(key);
      values.push(pairs.readVarint());
    }
    offerNode(block, filter, id, lng, lat, keys, values);
  }
}

function readNode(pbf, block, filter) {
  const end = pbf.readVarint() + pbf.pos;
  const [keys, values] = [[], []];
  let id, lat, lng;
  for (let field; (field = pbf.nextField(end));) {
    if (field === 1) id = pbf.readSVarint();
    else if (field === 2) pbf.readPackedVarint(keys);
    else if (field === 3) pbf.readPackedVarint(values);
    else if (field === 8) lat = pbf.readSVarint();
    else if (field === 9) lng = pbf.readSVarint();
  }
  offerNode(block, filter, id, lng, lat, keys, values);
}

function readTimeS(pbf, block) {
  const end = pbf.readVarint() + pbf.pos;
  let timeS = 0;
  for (let field; (field = pbf.nextField(end));) {
    if (field === 2) timeS = (pbf.readVarint(true) * block.timeGranularityMs) / 1000;
  }
  return timeS;
}

/** A node that the writer lacked has a place off the globe. */
function addWayNodes(block, refs, rawLngs, rawLats) {
  refs.forEach((id, i) => {
    const [lng, lat] = [lngOf(block, rawLngs[i]), latOf(block, rawLats[i])];
    if (isOnGlobe(lng, lat)) block.found.wayNodes.push({ id, lng, lat, tags: NO_TAGS });
  });
}

function readWay(pbf, block, filter) {
  const end = pbf.readVarint() + pbf.pos;
  const keys = [];
  const values = [];
  let id, refBytes, timeS, lats, lngs;
  for (let field; (field = pbf.nextField(end));) {
    if (field === 1) id = pbf.readVarint(true);
    else if (field === 2) pbf.readPackedVarint(keys);
    else if (field === 3) pbf.readPackedVarint(values);
    else if (field === 4 && filter.times) timeS = readTimeS(pbf, block);
    else if (field === 8) refBytes = pbf.pos;
    else if (field === 9 && filter.locations) lats = readDeltas(pbf);
    else if (field === 10 && filter.locations) lngs = readDeltas(pbf);
  }
  if (!isWanted(filter, id, keys, block.strings)) return;
  const way = { id, refs: [], tags: tagsOf(keys, values, block.strings) };
  if (refBytes !== undefined) {
    pbf.pos = refBytes;
    const refsEnd = pbf.readVarint() + pbf.pos;
    for (let ref = 0; pbf.pos < refsEnd;) way.refs.push((ref += pbf.readSVarint()));
    if (pbf.pos > end) throw new Error(`way ${id} runs past its end`);
    pbf.pos = end;
  }
  if (filter.times) way.timeS = timeS ?? 0;
  if (lats && lngs) addWayNodes(block, way.refs, lngs, lats);
  block.found.ways.push(way);
}

function readRelation(pbf, { strings, found }, filter) {
  const end = pbf.readVarint() + pbf.pos;
  const [keys, values, roles, types] = [[], [], [], []];
  let id;
  let refs = [];
  for (let field; (field = pbf.nextField(end));) {
    if (field === 1) id = pbf.readVarint(true);
    else if (field === 2) pbf.readPackedVarint(keys);
    else if (field === 3) pbf.readPackedVarint(values);
    else if (field === 8) pbf.readPackedVarint(roles);
    else if (field === 9) refs = readDeltas(pbf);
    else if (field === 10) pbf.readPackedVarint(types);
  }
  if (!isWanted(filter, id, keys, strings)) return;
  const members = refs.map((ref, i) => {
    if (!(types[i] in MEMBER_TYPES)) throw new Error(`relation ${id} has a member of no type`);
    return { type: MEMBER_TYPES[types[i]], ref, role: strings.at(roles[i]) };
  });
  found.relations.push({ id, members, tags: tagsOf(keys, values, strings) });
}

const GROUP_FIELDS = {
  1: { kind: 'nodes', read: readNode },
  2: { kind: 'nodes', read: readDenseNodes },
  3: { kind: 'ways', read: readWay },
  4: { kind: 'relations', read: readRelation },
};

/** The objects of a data block that `select` asks for (see readExtract). */
export function decodeBlock(bytes, select) {
  const pbf = new PbfReader(bytes);
  const found = { nodes: [], ways: [], relations: [] };
  if (select.ways?.locations) found.wayNodes = [];
  const block = { found, strings: null, ...DEFAULT_SCALES };
  const groups = [];
  let stringBytes = NO_BYTES;
  for (let field; (field = pbf.nextField());) {
    if (field === 1) stringBytes = pbf.readBytes();
    else if (field === 2) groups.push(new PbfReader(pbf.readBytes()));
    else if (field === 17) block.granularity = pbf.readVarint();
    else if (field === 18) block.timeGranularityMs = pbf.readVarint();
    else if (field === 19) block.latOffset = pbf.readVarint(true);
    else if (field === 20) block.lngOffset = pbf.readVarint(true);
  }
  if (pbf.pos !== pbf.length) throw new Error('a block ends in the wrong place');

  for (const group of groups) {
    for (let field; (field = group.nextField());) {
      const { kind, read } = GROUP_FIELDS[field] ?? {};
      if (!select[kind]) {
        select.onSkip?.();
        break; // A group holds one kind of object.
      }
      block.strings ??= new StringTable(stringBytes);
      read(group, block, select[kind]);
    }
  }
  return found;
}

/** The features that a reader must have to understand the file, and when its data was current. */
export function decodeHeader(bytes) {
  const pbf = new PbfReader(bytes);
  const header = { requiredFeatures: [], timeS: 0 };
  for (let field; (field = pbf.nextField());) {
    if (field === 4) header.requiredFeatures.push(pbf.readString());
    else if (field === 32) header.timeS = pbf.readVarint(true);
  }
  return header;
}
