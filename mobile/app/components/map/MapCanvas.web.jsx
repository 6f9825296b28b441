import { Map as LibreMap, Marker, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { normaliseBounds, widthDeg } from '../../../../core/bounds.js';
import { distanceM, wrapDegrees } from '../../../../core/geometry.js';
import { serverUrl } from '../../api/serverUrl';
import { useCoverage } from '../../context/CoverageContext';
import { marginOf, MOVE_MS } from './framing';
import { hasTip, MapMarker } from './MapMarker';
import { isSameStroke } from './strokes';
import { BASE_ROAD_LAYERS, STROKE_LAYERS, webMapStyle } from './webMapStyle';

setWorkerUrl('/maplibre-gl-worker.mjs');

const FILL = { position: 'absolute', inset: 0 };

const toFeature = ({ line, ...properties }) => ({
  type: 'Feature',
  properties,
  geometry: { type: 'LineString', coordinates: line },
});

/** Sends the map only the strokes that differ from those it has. */
function Strokes({ map, name, strokes }) {
  const drawn = useRef(new Map());
  useEffect(() => {
    const before = drawn.current;
    const after = new Map(strokes.map((stroke) => [stroke.key, stroke]));
    const differsFrom = (others) => (stroke) =>
      !others.has(stroke.key) || !isSameStroke(others.get(stroke.key), stroke);
    const remove = [...before.values()].filter(differsFrom(after)).map(({ key }) => key);
    const add = strokes.filter(differsFrom(before)).map(toFeature);
    if (remove.length + add.length > 0) map.getSource(name).updateData({ remove, add });
    drawn.current = after;
  }, [map, name, strokes]);
  return null;
}

function PlacedMarker({ map, kind, text, lat, lng, heading }) {
  const [marker] = useState(() => {
    const element = document.createElement('div');
    element.style.pointerEvents = 'none';
    element.inert = true;
    element.dataset.marker = kind;
    const rotationAlignment = kind === 'rider' ? 'map' : 'viewport';
    return new Marker({ element, rotationAlignment, anchor: hasTip(kind) ? 'bottom' : 'center' });
  });
  useEffect(() => {
    marker.setLngLat([lng, lat]).setRotation(heading ?? 0);
  }, [marker, lat, lng, heading]);
  useEffect(() => {
    marker.addTo(map);
    return () => marker.remove();
  }, [marker, map]);
  return createPortal(<MapMarker kind={kind} text={text} />, marker.getElement());
}

function Imagery({ map, tileUrl }) {
  useEffect(() => {
    const showRoads = (visibility) =>
      BASE_ROAD_LAYERS.forEach((id) => map.setLayoutProperty(id, 'visibility', visibility));
    map.addSource('imagery', { type: 'raster', tiles: [tileUrl], tileSize: 256 });
    map.addLayer({ id: 'imagery', type: 'raster', source: 'imagery' }, STROKE_LAYERS[0]);
    showRoads('none');
    return () => {
      // The style is gone if the whole map is being removed.
      if (!map.style) return;
      map.removeLayer('imagery').removeSource('imagery');
      showRoads('visible');
    };
  }, [map, tileUrl]);
  return null;
}

function goTo(map, focus, padding, duration) {
  const { top, bottom, left } = padding;
  if (!focus.bounds) {
    const { centre, heading = 0, zoom } = focus;
    // MapLibre's tiles are twice the size of Google's, so its zoom levels are one lower.
    const camera = { center: centre, bearing: heading, zoom: zoom - 1 };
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

function viewOf(map, { top, bottom, left }) {
  const { clientWidth: width, clientHeight: height } = map.getContainer();
  const southWest = map.unproject([left, height - bottom]);
  const northEast = map.unproject([width, top]);
  const { lat, lng } = map.unproject([(left + width) / 2, (top + height - bottom) / 2]);
  return {
    bounds: normaliseBounds([southWest.lng, southWest.lat, northEast.lng, northEast.lat]),
    centre: { lat, lng: wrapDegrees(lng) },
  };
}

/** The web's map: MapLibre over this server's tiles. It takes the same props as the phone's. */
export function MapCanvas(props) {
  const { layers, markers, satellite, focus, padding, interactive } = props;
  const { onTap, onRiderMove, onSettle } = props;
  const { t } = useTranslation();
  const { satelliteTileUrl } = useCoverage();
  const container = useRef(null);
  const hasMoved = useRef(false);
  const [map, setMap] = useState(null);
  const [size, setSize] = useState(null);

  const settle = useEffectEvent((target) => {
    // A screen that lies under another has no size.
    if (container.current.clientHeight > 0) onSettle(viewOf(target, padding));
  });
  const startMove = useEffectEvent(({ originalEvent }) => originalEvent && onRiderMove());
  const tap = useEffectEvent(({ target, point, lngLat }) => {
    const beside = target.unproject([point.x + 1, point.y]);
    onTap(lngLat.wrap().toArray(), distanceM(lngLat.toArray(), beside.toArray()));
  });

  useEffect(() => {
    const created = new LibreMap({
      container: container.current,
      style: webMapStyle(serverUrl),
      locale: { 'Map.Title': t('map.label') },
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      maxZoom: 18,
      interactive,
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.once('style.load', () => setMap(created));
    created.on('movestart', (event) => startMove(event));
    created.on('wheel', (event) => startMove(event));
    created.on('moveend', () => settle(created));
    created.on('click', (event) => tap(event));
    created.on('resize', () => setSize(created.getContainer().clientHeight));
    // A tile that fails leaves the map blank there, and everything else works on.
    created.on('error', ({ error, tile }) => tile || console.error(error));
    // Browser tests and the benchmark read what is drawn through this.
    container.current.map = created;
    return () => created.remove();
  }, [interactive, t]);

  useEffect(() => {
    if (!map || container.current.clientHeight === 0) return;
    if (focus) goTo(map, focus, padding, hasMoved.current ? MOVE_MS : 0);
    else if (!map.isMoving()) settle(map);
    hasMoved.current ||= Boolean(focus);
  }, [map, focus, padding, size]);

  return (
    <div ref={container} data-testid="map" style={FILL}>
      {map && satellite && satelliteTileUrl && <Imagery map={map} tileUrl={satelliteTileUrl} />}
      {map &&
        STROKE_LAYERS.map((name) => (
          <Strokes key={name} map={map} name={name} strokes={layers[name]} />
        ))}
      {map &&
        markers.map((marker) => (
          <PlacedMarker key={`${marker.kind} ${marker.text}`} map={map} {...marker} />
        ))}
    </div>
  );
}
