// A record, as the API gives it, and its row in the table of segments.
import { isOver } from '../policy/dates.js';
import { fromEwkb, GEOM_AS_EWKB, toEwkb } from './ewkb.js';

export const summaryOf = ({ name, lengthM, curveCount, score }) => ({
  name,
  lengthM,
  curveCount,
  score,
});

/** A record that is no part of a longer road. */
export const asOwnRoad = (record) => ({
  ...record,
  roadId: record.id,
  road: summaryOf(record),
  roadSegmentIds: [record.id],
});

/** A search finds a whole road's parts, not the road. */
export const isSegment = ({ id, roadSegmentIds }) => roadSegmentIds.includes(id);

export const RECORD_COLUMNS = `
  id, name, country_code, ${GEOM_AS_EWKB} AS line, length_m, curve_count, score,
  centroid_lat, centroid_lng, one_way, seasonal, surface_unknown, road_class, toll, dead_end, pass,
  road_id, road, road_segment_ids, retired, sample`;

export function toRecord(row) {
  const record = {
    id: row.id,
    name: row.name,
    countryCode: row.country_code,
    geometry: fromEwkb(row.line),
    lengthM: row.length_m,
    curveCount: row.curve_count,
    score: row.score,
    centroid: { lat: row.centroid_lat, lng: row.centroid_lng },
    oneWay: row.one_way,
    seasonal: row.seasonal && !isOver(row.seasonal, Date.now()) ? row.seasonal : null,
    surfaceUnknown: row.surface_unknown,
    roadClass: row.road_class,
    toll: row.toll,
    deadEnd: row.dead_end,
    pass: row.pass,
    roadId: row.road_id ?? row.id,
    road: row.road,
    roadSegmentIds: row.road_segment_ids,
    retired: row.retired,
    sample: row.sample,
  };
  record.road ??= summaryOf(record);
  return record;
}

const ofPart = (value) => (record) => (record.roadId === record.id ? null : value(record));

const COLUMNS = {
  id: (record) => record.id,
  offered: (record) => record.offered ?? isSegment(record),
  name: (record) => record.name,
  country_code: (record) => record.countryCode,
  geom: (record) => toEwkb(record.geometry),
  length_m: (record) => record.lengthM,
  curve_count: (record) => record.curveCount,
  score: (record) => record.score,
  centroid_lat: (record) => record.centroid.lat,
  centroid_lng: (record) => record.centroid.lng,
  one_way: (record) => record.oneWay,
  seasonal: (record) => record.seasonal,
  surface_unknown: (record) => record.surfaceUnknown,
  road_class: (record) => record.roadClass,
  toll: (record) => record.toll,
  dead_end: (record) => record.deadEnd,
  pass: (record) => record.pass && JSON.stringify(record.pass),
  road_id: ofPart((record) => record.roadId),
  road: ofPart((record) => JSON.stringify(record.road)),
  road_segment_ids: (record) => record.roadSegmentIds,
  retired: (record) => record.retired,
  sample: (record) => record.sample,
};

export const ROW_COLUMNS = Object.keys(COLUMNS);

export const toRow = (record) =>
  Object.fromEntries(ROW_COLUMNS.map((column) => [column, COLUMNS[column](record)]));
