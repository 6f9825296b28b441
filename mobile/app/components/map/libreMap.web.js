// Creates the web's MapLibre map, and moves and reads its camera.
import { GPUInitializationError, Map as LibreMap, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { normaliseBounds, widthDeg } from '../../../../core/bounds.js';
import { wrapDegrees } from '../../../../core/geometry.js';
import { serverUrl } from '../../api/serverUrl';
import { marginOf } from './framing';
import { webMapStyle } from './webMapStyle';

// MapLibre's tiles are twice the size of Google's, so its zoom levels are one lower.
const ZOOM_GAP = 1;

setWorkerUrl('/maplibre-gl-worker.mjs');

/** A north-up map, or null in a browser that has no WebGL. */
export function createMap(container, interactive, label) {
  try {
    const map = new LibreMap({
      container,
      interactive,
      style: webMapStyle(serverUrl),
      locale: { 'Map.Title': label },
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      maxZoom: 18,
      fadeDuration: 0,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    return map;
  } catch (error) {
    if (error instanceof GPUInitializationError) return null;
    throw error;
  }
}

export function goTo(map, focus, padding, duration) {
  const { top, bottom, left } = padding;
  if (!focus.bounds) {
    const { centre, heading = 0, zoom } = focus;
    const camera = { center: centre, bearing: heading, zoom: zoom - ZOOM_GAP };
    map.easeTo({ ...camera, offset: [left / 2, (top - bottom) / 2], duration });
    return;
  }
  const [west, south, , north] = focus.bounds;
  const margin = Object.entries(padding).map(([side, size]) => [side, size + marginOf(focus)]);
  map.fitBounds([west, south, west + widthDeg(focus.bounds), north], {
    padding: Object.fromEntries(margin),
    linear: true,
    duration,
  });
}

export function viewOf(map, { top, bottom, left }) {
  const { clientWidth: width, clientHeight: height } = map.getContainer();
  // During a ride the map is turned, so any corner may be the furthest in a direction.
  const corners = [left, width].flatMap((x) =>
    [top, height - bottom].map((y) => map.unproject([x, y])),
  );
  const [lngs, lats] = ['lng', 'lat'].map((axis) => corners.map((corner) => corner[axis]));
  const { lat, lng } = map.unproject([(left + width) / 2, (top + height - bottom) / 2]);
  return {
    bounds: normaliseBounds([
      Math.min(...lngs),
      Math.min(...lats),
      Math.max(...lngs),
      Math.max(...lats),
    ]),
    centre: { lat, lng: wrapDegrees(lng) },
    zoom: map.getZoom() + ZOOM_GAP,
  };
}
