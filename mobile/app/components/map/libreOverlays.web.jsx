// What the app lays over the web's map. Each keeps the map in step with its props.
import { Marker } from 'maplibre-gl';
import { useEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { toCoordinate } from '../../../../core/geometry.js';
import { hasTip, MapMarker } from './MapMarker';
import { isSameStroke } from './strokes';
import { BASE_ROAD_LAYERS, PIN_ROOM, STROKE_LAYERS } from './webMapStyle';

const toFeature = ({ line, ...properties }) => ({
  type: 'Feature',
  properties,
  geometry: { type: 'LineString', coordinates: line },
});

/** Sends the map only the strokes that differ from those it has. */
export function Strokes({ map, name, strokes }) {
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

export function PlacedMarker({ map, kind, text, lat, lng, heading }) {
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

const PIN_SIZE = { width: 30, height: 40 };

/** Pins lie over the map, so a blank picture in the place of each keeps town names out of the way. */
export function PinRoom({ map, markers }) {
  useEffect(() => {
    const data = new Uint8Array(PIN_SIZE.width * PIN_SIZE.height * 4);
    if (!map.hasImage(PIN_ROOM)) map.addImage(PIN_ROOM, { ...PIN_SIZE, data });
  }, [map]);

  const spots = JSON.stringify(markers.filter(({ kind }) => kind !== 'rider').map(toCoordinate));
  useEffect(() => {
    const data = { type: 'MultiPoint', coordinates: JSON.parse(spots) };
    const makeRoom = () => map.getSource(PIN_ROOM).setData(data);
    // Placing names takes a frame of its own, so a new pick is drawn first.
    if (map.loaded()) makeRoom();
    else map.once('idle', makeRoom);
    return () => void map.off('idle', makeRoom);
  }, [map, spots]);
  return null;
}

export function Imagery({ map, tileUrl }) {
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
