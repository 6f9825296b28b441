import XmlBuilder from 'fast-xml-builder';
import simplify from 'simplify-js';
import { coordinateAt, measureLine, midpointOf, toCoordinate, toPlane } from '../geometry.js';
import { decodeLine } from '../polyline.js';
import { finishOf, placesOf, roadsOf } from '../route.js';

const NOT_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Garmin's limits on a track, and on the unannounced points between two announced ones. */
const MAX_TRACK_POINTS = 10_000;
const MAX_SHAPING_RUN = 124;
const PICK_SPACING_M = 750;
const LINK_SPACING_M = 4000;
/** At the junction itself, a satnav could take the point to lie on the other road. */
const INSET_M = 10;

const xml = new XmlBuilder({
  attributeNamePrefix: '@',
  ignoreAttributes: false,
  suppressEmptyNode: true,
  format: true,
});

const asText = (text) => text.replace(NOT_XML_CHARACTERS, '');

// GPX allows -180 but not 180.
const at = ([lng, lat]) => {
  const lon = lng.toFixed(5);
  return { '@lat': lat.toFixed(5), '@lon': Number(lon) === 180 ? `-${lon}` : lon };
};

const namedPoint = (place) => ({ ...at(toCoordinate(place)), name: asText(place.label) });

function trackOf(line) {
  const points = line.map((coordinate) => ({ ...toPlane(coordinate, line[0]), coordinate }));
  let kept = points;
  for (let toleranceM = 0.5; kept.length > MAX_TRACK_POINTS; toleranceM *= 1.5) {
    kept = simplify(points, toleranceM, true);
  }
  return kept.map(({ coordinate }) => at(coordinate));
}

/** Even steps from one distance to another, both included. */
function spread(fromM, toM, spacingM) {
  const steps = Math.max(1, Math.ceil((toM - fromM) / spacingM));
  return Array.from({ length: steps + 1 }, (_, i) => fromM + ((toM - fromM) * i) / steps);
}

/** Distances along the line that hold a satnav to it: close on the picks, and wider between. */
function shapingMarks({ spans, turnArounds }, totalM) {
  const links = [...spans, { startM: totalM }].map(({ startM }, i) => [
    spans[i - 1]?.endM ?? 0,
    startM,
  ]);
  return [
    ...spans.flatMap(({ startM, endM }) =>
      spread(startM + INSET_M, endM - INSET_M, PICK_SPACING_M),
    ),
    ...links.flatMap(([fromM, toM]) => spread(fromM, toM, LINK_SPACING_M).slice(1, -1)),
    ...turnArounds.map(({ atM }) => atM),
  ];
}

function routePointsOf({ plan, build }, line) {
  const marks = measureLine(line);
  const between = [
    ...shapingMarks(build, marks.at(-1)).map((atM) => ({
      atM,
      point: at(coordinateAt(line, atM, marks)),
    })),
    ...placesOf(plan).map(({ place }, i) => ({
      atM: build.stops[i].atM,
      point: namedPoint(place),
    })),
  ].sort((a, b) => a.atM - b.atM);
  const points = [
    namedPoint(plan.start),
    ...between.map(({ point }) => point),
    namedPoint(finishOf(plan)),
  ];
  let run = 0;
  return points.map((point) => {
    run = 'name' in point || run === MAX_SHAPING_RUN ? 0 : run + 1;
    return { ...point, extensions: { [run === 0 ? 'trp:ViaPoint' : 'trp:ShapingPoint']: '' } };
  });
}

/** A built route as GPX 1.1: waypoints on its stops, a route for satnavs that recalculate, and a track. */
export function gpxOf(route) {
  const name = asText(route.name);
  const line = decodeLine(route.build.polyline);
  return xml.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    gpx: {
      '@version': '1.1',
      '@creator': 'Twisty Road Route Planner',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      '@xmlns:trp': 'http://www.garmin.com/xmlschemas/TripExtensions/v1',
      metadata: {
        name,
        copyright: {
          '@author': 'OpenStreetMap contributors',
          license: 'https://www.openstreetmap.org/copyright',
        },
      },
      wpt: [
        ...roadsOf(route.plan).map((road, i) => ({
          ...at(midpointOf(road.geometry)),
          name: asText(`${i + 1}. ${road.name}`),
          desc: `Score ${road.score}`,
        })),
        ...placesOf(route.plan).map(({ place }) => namedPoint(place)),
      ],
      rte: { name, rtept: routePointsOf(route, line) },
      trk: { name, trkseg: { trkpt: trackOf(line) } },
    },
  });
}
