// A line in PostGIS's own text form, hexadecimal EWKB. It carries each coordinate bit for bit, and
// costs the database a fraction of what printing or parsing decimals does.

/** Little-endian, a LineString with an SRID, and SRID 4326. The number of points follows. */
const HEADER = Buffer.from('01' + '02000020' + 'e6100000', 'hex');
const FIRST_POINT = HEADER.length + 4;
const POINT_BYTES = 16;

export function toEwkb(line) {
  const bytes = Buffer.alloc(FIRST_POINT + line.length * POINT_BYTES);
  let at = bytes.writeUInt32LE(line.length, HEADER.copy(bytes));
  for (const [lng, lat] of line) at = bytes.writeDoubleLE(lat, bytes.writeDoubleLE(lng, at));
  return bytes.toString('hex');
}

/** The SQL that gives a row's `geom` as `fromEwkb` takes it. */
export const GEOM_AS_EWKB = `encode(ST_AsEWKB(geom, 'NDR'), 'hex')`;

export function fromEwkb(hex) {
  const bytes = Buffer.from(hex, 'hex');
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const line = [];
  for (let at = FIRST_POINT; at < bytes.length; at += POINT_BYTES) {
    line.push([view.getFloat64(at, true), view.getFloat64(at + 8, true)]);
  }
  return line;
}
