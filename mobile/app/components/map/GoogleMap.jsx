import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { centreOf, normaliseBounds, widthDeg } from '../../../../core/bounds.js';
import { baseMapColors } from '../../constants/theme';
import { metresPerPointAt } from './detail';
import { marginOf, MOVE_MS } from './framing';
import { hasTip, keyOf, MapMarker } from './MapMarker';
import { isSameStroke } from './strokes';
import { useMountOrder } from './useMountOrder';

const TIP = { x: 0.5, y: 1 };
const MIDDLE = { x: 0.5, y: 0.5 };
const SNAPSHOT_MS = 500;
const TURN_STEP_DEG = 15;
// React Native sorts positioned children by zIndex, which would undo useMountOrder.
const UNSORTED = { position: 'static' };

// Google's water is close to the lightest score shade, and its highways to the route.
const QUIET_STYLE = [
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: baseMapColors.water }] },
  { featureType: 'road.highway', elementType: 'geometry', stylers: [{ saturation: -100 }] },
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
];

const toLatLng = ([longitude, latitude]) => ({ latitude, longitude });

const cameraOf = ({ centre, heading = 0, zoom }) => ({
  center: toLatLng([centre.lng, centre.lat]),
  heading,
  pitch: 0,
  zoom,
});

const regionOf = (bounds) => ({
  latitude: centreOf(bounds).lat,
  longitude: centreOf(bounds).lng,
  latitudeDelta: bounds[3] - bounds[1],
  longitudeDelta: widthDeg(bounds),
});

// Lines are not `tappable`: every tap reaches the map, which gives it to the nearest road.
const Stroke = memo(function Stroke({ line, color, width, z }) {
  const coordinates = useMemo(() => line.map(toLatLng), [line]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      zIndex={z}
      style={UNSORTED}
    />
  );
}, isSameStroke);

function PlacedMarker({ kind, text, lat, lng, turnDeg, onPress }) {
  // A marker that tracks its view is redrawn on every frame, so it stops once it has been drawn.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), SNAPSHOT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng([lng, lat])}
      anchor={hasTip(kind) ? TIP : MIDDLE}
      tracksViewChanges={!isDrawn}
      stopPropagation
      onPress={onPress}
    >
      <MapMarker kind={kind} text={text} turnDeg={turnDeg} />
    </Marker>
  );
}

/** Google's map, through react-native-maps. It opens on `lastView`, if there is one. */
export function GoogleMap(props) {
  const { layers, markers, satellite, focus, padding, interactive, lastView } = props;
  const { onTap, onRiderMove, onSettle } = props;
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const [opening] = useState(() =>
    lastView
      ? { initialCamera: cameraOf(lastView) }
      : { initialRegion: focus?.bounds && regionOf(focus.bounds) },
  );
  // The camera cannot frame anything before the map has a size.
  const canMove = isReady && hasSize;

  useEffect(() => {
    if (!canMove || !focus) return;
    if (focus.bounds) {
      const corners = [focus.bounds.slice(0, 2), focus.bounds.slice(2)].map(toLatLng);
      const margin = marginOf(focus);
      const edgePadding = { top: margin, right: margin, bottom: margin, left: margin };
      map.current.fitToCoordinates(corners, { edgePadding, animated: true });
    } else {
      map.current.animateCamera(cameraOf(focus), { duration: MOVE_MS });
    }
  }, [canMove, focus, padding]);

  async function settle() {
    const [corners, camera] = await Promise.all([
      map.current.getMapBoundaries(),
      map.current.getCamera(),
    ]);
    const { southWest, northEast } = corners;
    onSettle({
      bounds: normaliseBounds([
        southWest.longitude,
        southWest.latitude,
        northEast.longitude,
        northEast.latitude,
      ]),
      centre: { lat: camera.center.latitude, lng: camera.center.longitude },
      zoom: camera.zoom,
      heading: camera.heading,
    });
  }

  // The map may be gone by the time it would answer.
  const settleIfMounted = () => settle().catch(() => {});

  function tap({ nativeEvent: { coordinate } }) {
    if (!lastView) return;
    const { latitude, longitude } = coordinate;
    onTap([longitude, latitude], metresPerPointAt(lastView.zoom, latitude));
  }

  // Android's markers cannot be turned, so the picture is turned, and taken anew at each step.
  function place({ heading, onPress = tap, ...marker }) {
    const mapHeading = (focus ?? lastView)?.heading ?? 0;
    const steps = Math.round(((heading ?? mapHeading) - mapHeading) / TURN_STEP_DEG);
    const turnDeg = steps * TURN_STEP_DEG;
    const key = `${keyOf(marker)} ${turnDeg}`;
    return <PlacedMarker key={key} {...marker} turnDeg={turnDeg} onPress={onPress} />;
  }

  const drawn = useMountOrder([
    ...Object.values(layers)
      .flat()
      .map(({ key, ...stroke }) => <Stroke key={key} {...stroke} />),
    ...markers.map(place),
  ]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      mapType={satellite ? 'hybrid' : 'standard'}
      customMapStyle={QUIET_STYLE}
      userInterfaceStyle="light"
      {...opening}
      mapPadding={canMove ? padding : undefined}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsCompass={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.width > 0)}
      onMapReady={() => setIsReady(true)}
      onPress={tap}
      onPoiClick={tap}
      onRegionChangeStart={(region, details) => details?.isGesture && onRiderMove()}
      onRegionChangeComplete={settleIfMounted}
    >
      {drawn}
    </MapView>
  );
}
