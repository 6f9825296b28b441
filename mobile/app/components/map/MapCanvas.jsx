import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { centreOf, normaliseBounds, widthDeg } from '../../../../core/bounds.js';
import { METRES_PER_DEGREE } from '../../../../core/geometry.js';
import { baseMapColors } from '../../constants/theme';
import { marginOf, MOVE_MS } from './framing';
import { hasTip, keyOf, MapMarker } from './MapMarker';
import { isSameStroke } from './strokes';
import { useMountOrder } from './useMountOrder';

const TIP = { x: 0.5, y: 1 };
const MIDDLE = { x: 0.5, y: 0.5 };
const SNAPSHOT_MS = 500;
// React Native sorts positioned children by zIndex, which would undo useMountOrder.
const UNSORTED = { position: 'static' };

// Google's water is close to the lightest score shade, and its highways to the route.
const QUIET_STYLE = [
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: baseMapColors.water }] },
  { featureType: 'road.highway', elementType: 'geometry', stylers: [{ saturation: -100 }] },
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
];

const toLatLng = ([longitude, latitude]) => ({ latitude, longitude });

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

function PlacedMarker({ kind, text, lat, lng, heading, onPress }) {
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
      flat={kind === 'rider'}
      rotation={heading ?? 0}
      tracksViewChanges={!isDrawn}
      onPress={onPress}
    >
      <MapMarker kind={kind} text={text} />
    </Marker>
  );
}

/** The phone's map: Google's, through react-native-maps. */
export function MapCanvas(props) {
  const { layers, markers, satellite, focus, padding, interactive } = props;
  const { onTap, onRiderMove, onSettle } = props;
  const map = useRef(null);
  const view = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [width, setWidth] = useState(0);
  const [initialRegion] = useState(() => focus?.bounds && regionOf(focus.bounds));
  // The camera cannot frame anything before the map has a size.
  const canMove = isReady && width > 0;

  useEffect(() => {
    if (!canMove || !focus) return;
    if (focus.bounds) {
      const corners = [focus.bounds.slice(0, 2), focus.bounds.slice(2)].map(toLatLng);
      const margin = marginOf(focus);
      const edgePadding = { top: margin, right: margin, bottom: margin, left: margin };
      map.current.fitToCoordinates(corners, { edgePadding, animated: true });
    } else {
      const { centre, heading = 0, zoom } = focus;
      const camera = { center: toLatLng([centre.lng, centre.lat]), heading, zoom };
      map.current.animateCamera(camera, { duration: MOVE_MS });
    }
  }, [canMove, focus, padding]);

  async function settle() {
    const [corners, camera] = await Promise.all([
      map.current.getMapBoundaries(),
      map.current.getCamera(),
    ]);
    const { southWest, northEast } = corners;
    view.current = {
      bounds: normaliseBounds([
        southWest.longitude,
        southWest.latitude,
        northEast.longitude,
        northEast.latitude,
      ]),
      centre: { lat: camera.center.latitude, lng: camera.center.longitude },
    };
    onSettle(view.current);
  }

  // The map may be gone by the time it would answer.
  const settleIfMounted = () => settle().catch(() => {});

  function tap({ nativeEvent: { coordinate } }) {
    if (!view.current) return;
    const squeeze = Math.cos((coordinate.latitude * Math.PI) / 180);
    const acrossM = widthDeg(view.current.bounds) * METRES_PER_DEGREE * squeeze;
    onTap([coordinate.longitude, coordinate.latitude], acrossM / (width - padding.left));
  }

  const drawn = useMountOrder([
    ...Object.values(layers)
      .flat()
      .map(({ key, ...stroke }) => <Stroke key={key} {...stroke} />),
    ...markers.map((marker) => <PlacedMarker key={keyOf(marker)} {...marker} onPress={tap} />),
  ]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      mapType={satellite ? 'hybrid' : 'standard'}
      customMapStyle={QUIET_STYLE}
      userInterfaceStyle="light"
      initialRegion={initialRegion}
      mapPadding={canMove ? padding : undefined}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsCompass={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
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
