import XmlBuilder from 'fast-xml-builder';
import { midpointOf } from './geometry.js';
import { decodeLine } from './polyline.js';
import { roadsOf } from './route.js';

const NOT_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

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

/** A built route as GPX 1.1: its line as a track, and a waypoint halfway along each pick. */
export const gpxOf = (route) =>
  xml.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    gpx: {
      '@version': '1.1',
      '@creator': 'Twisty Road Route Planner',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: {
        name: asText(route.name),
        copyright: {
          '@author': 'OpenStreetMap contributors',
          license: 'https://www.openstreetmap.org/copyright',
        },
      },
      wpt: roadsOf(route.plan).map(({ name, geometry, score }, i) => ({
        ...at(midpointOf(geometry)),
        name: asText(`${i + 1}. ${name}`),
        desc: `Score ${score}`,
      })),
      trk: {
        name: asText(route.name),
        trkseg: { trkpt: decodeLine(route.build.polyline).map(at) },
      },
    },
  });
