import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { centreOf } from '../../../../core/bounds.js';
import { useCoverage } from '../../hooks/useCoverage';
import { Notice } from '../Notice';
import { metresPerPointAt } from './detail';
import { MOVE_MS } from './framing';
import { createMap, goTo, viewOf } from './libreMap';
import { Imagery, PinRoom, PlacedMarker, Strokes } from './libreOverlays';
import { keyOf } from './MapMarker';
import { STROKE_LAYERS } from './webMapStyle';

const FILL = { position: 'absolute', inset: 0 };

/** Without a map, each focus counts as seen, so that searching and the list still work. */
function NoMap({ focus, padding, onSettle }) {
  const { t } = useTranslation();
  const settle = useEffectEvent((bounds) =>
    onSettle({ bounds, centre: centreOf(bounds), zoom: 0 }),
  );
  useEffect(() => {
    if (focus?.bounds) settle(focus.bounds);
  }, [focus]);
  return (
    <div style={{ position: 'absolute', ...padding, display: 'grid', placeContent: 'center' }}>
      <Notice text={t('map.noWebGl')} />
    </div>
  );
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
  const [lacksWebGl, setLacksWebGl] = useState(false);
  const [size, setSize] = useState(null);

  const settle = useEffectEvent((target) => {
    // A screen that lies under another has no size.
    if (container.current?.clientHeight && !target.isMoving()) onSettle(viewOf(target, padding));
  });
  const startMove = useEffectEvent(({ originalEvent }) => originalEvent && onRiderMove());
  const tap = useEffectEvent(({ target, lngLat }) =>
    onTap(lngLat.wrap().toArray(), metresPerPointAt(viewOf(target, padding).zoom, lngLat.lat)),
  );

  useEffect(() => {
    const created = createMap(container.current, interactive, t('map.label'));
    if (!created) {
      setLacksWebGl(true);
      return undefined;
    }
    created.once('style.load', () => setMap(created));
    created.on('movestart', (event) => startMove(event));
    created.on('wheel', (event) => startMove(event));
    // A move that is cut short ends just before the next one starts, and has not settled.
    created.on('moveend', () => queueMicrotask(() => settle(created)));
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
    else settle(map);
    hasMoved.current ||= Boolean(focus);
  }, [map, focus, padding, size]);

  if (lacksWebGl) return <NoMap focus={focus} padding={padding} onSettle={onSettle} />;

  return (
    <div ref={container} data-testid="map" style={FILL}>
      {map && satellite && satelliteTileUrl && <Imagery map={map} tileUrl={satelliteTileUrl} />}
      {map &&
        STROKE_LAYERS.map((name) => (
          <Strokes key={name} map={map} name={name} strokes={layers[name]} />
        ))}
      {map && <PinRoom map={map} markers={markers} />}
      {map && markers.map((marker) => <PlacedMarker key={keyOf(marker)} map={map} {...marker} />)}
    </div>
  );
}
