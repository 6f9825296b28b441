// react-native-maps 1.27 as plain views, with a camera that arrives at once. With Platform.OS set to
// 'android' it has that platform's faults, each named by its source file.
import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
const MAP_SIZE = { width: 390, height: 1200 };

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const WORLD = { center: { latitude: 0, longitude: 0 }, zoom: 2, heading: 0 };
const RADIANS = Math.PI / 180;

/** Called with a line's props each time that the line is rendered. */
export const drawLine = jest.fn();
/** Called for each command that moves a camera. */
export const moveCamera = jest.fn();

const Attachment = createContext(null);

export function Polyline(props) {
  const { isDetached, restoreLater } = useContext(Attachment);
  // MapPolyline.java: a line that is added again has the options of its first drawing.
  const [first] = useState(props);
  const [outdated, setOutdated] = useState(null);
  if (isDetached && outdated !== props) setOutdated(props);
  useEffect(() => () => restoreLater(first), [restoreLater, first]);
  drawLine(props);
  return <View testID="polyline" {...(outdated === props ? first : props)} />;
}

export function Marker({ rotation, flat, stopPropagation, onPress, ...props }) {
  const { pressMap } = useContext(Attachment);
  // NativeComponentMarker.ts: Android's marker has neither prop, and its press bubbles to the map.
  const turning = Platform.OS === 'android' ? {} : { rotation, flat };
  function press() {
    const event = { nativeEvent: { coordinate: props.coordinate } };
    onPress?.(event);
    if (!stopPropagation) pressMap(event);
  }
  return <View testID="marker" {...props} {...turning} onPress={press} />;
}

/**
 * MarkerManager.java: the view that gives a marker's picture its size on Android. That is its
 * first native one, and a view that only lays others out is not native unless it says so.
 */
export function pictureOf(marker) {
  const views = marker.findAll((node) => node.type === 'View' && node !== marker);
  return views[0].props.collapsable === false ? views[0] : views[1];
}

// Web Mercator, in degrees of the equator.
const northing = (latitude) => Math.asinh(Math.tan(latitude * RADIANS)) / RADIANS;
const latitudeAt = (y) => Math.atan(Math.sinh(y * RADIANS)) / RADIANS;
const degreesPerPoint = (zoom) => 360 / 256 / 2 ** zoom;
const wrap = (longitude) => ((longitude + 540) % 360) - 180;

const sizeWithin = (...paddings) =>
  paddings.reduce(
    ({ width, height }, { top, right, bottom, left }) => ({
      width: width - left - right,
      height: height - top - bottom,
    }),
    MAP_SIZE,
  );

function cameraAround([southWest, northEast], { width, height }) {
  const across = (northEast.longitude - southWest.longitude + 360) % 360;
  const [south, north] = [southWest, northEast].map(({ latitude }) => northing(latitude));
  const scale = Math.max(across / width, (north - south) / height);
  return {
    center: {
      latitude: latitudeAt((south + north) / 2),
      longitude: wrap(southWest.longitude + across / 2),
    },
    zoom: Math.log2(degreesPerPoint(0) / scale),
    heading: 0,
  };
}

/** The camera looks at the middle of what the padding leaves, and only that counts as seen. */
function boundariesOf({ center, zoom }, { width, height }) {
  const corner = (side) => ({
    latitude: latitudeAt(northing(center.latitude) + (side * height * degreesPerPoint(zoom)) / 2),
    longitude: wrap(center.longitude + (side * width * degreesPerPoint(zoom)) / 2),
  });
  return { southWest: corner(-1), northEast: corner(1) };
}

/** A test moves the map as a rider would with `fireEvent(map, 'gesture', cameraChanges)`. */
export default function MapView({ ref, children, ...props }) {
  const camera = useRef(props.initialCamera ?? WORLD);
  const isDetached = !useIsFocused() && Platform.OS === 'android';
  const latest = useRef();
  latest.current = { mapPadding: NO_PADDING, isDetached };
  for (const [name, value] of Object.entries(props)) if (value) latest.current[name] = value;

  // MapView.java: a detached map restores the lines that it had, so those removed meanwhile return.
  const [restored, setRestored] = useState([]);
  const [actions] = useState(() => ({
    restoreLater: (line) => latest.current.isDetached && setRestored((lines) => [...lines, line]),
    pressMap: (event) => latest.current.onPress(event),
  }));

  const attachment = useMemo(() => ({ ...actions, isDetached }), [actions, isDetached]);

  function moveTo(changes, isGesture = false) {
    if (!isGesture) moveCamera(changes);
    latest.current.onRegionChangeStart({}, { isGesture });
    camera.current = { ...camera.current, ...changes };
    latest.current.onRegionChangeComplete({}, { isGesture });
  }

  useImperativeHandle(ref, () => ({
    fitToCoordinates: (corners, { edgePadding }) =>
      moveTo(cameraAround(corners, sizeWithin(latest.current.mapPadding, edgePadding))),
    animateCamera: (changes) => moveTo(changes),
    getMapBoundaries: async () =>
      boundariesOf(camera.current, sizeWithin(latest.current.mapPadding)),
    getCamera: async () => camera.current,
  }));

  useEffect(() => {
    latest.current.onLayout({ nativeEvent: { layout: MAP_SIZE } });
    latest.current.onMapReady();
  }, []);

  // MapView.java: new padding moves the camera, to keep its target in the middle.
  useEffect(() => {
    if (props.mapPadding) latest.current.onRegionChangeComplete({}, { isGesture: false });
  }, [props.mapPadding]);

  return (
    <View testID="map" {...props} onGesture={(changes) => moveTo(changes, true)}>
      <Attachment value={attachment}>{children}</Attachment>
      {restored.map((line, index) => (
        <View key={index} testID="polyline" {...line} />
      ))}
    </View>
  );
}
