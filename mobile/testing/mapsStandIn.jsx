// react-native-maps as plain views, with a camera that arrives at once.
import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
const MAP_WIDTH = 390;

/** Called with a line's props each time that the line is rendered. */
export const drawLine = jest.fn();

export function Polyline(props) {
  drawLine(props);
  return <View testID="polyline" {...props} />;
}

export const Marker = (props) => <View testID="marker" {...props} />;

export default function MapView({ ref, ...props }) {
  const corners = useRef(null);
  const latest = useRef(props);
  latest.current = props;

  useImperativeHandle(ref, () => ({
    fitToCoordinates([southWest, northEast]) {
      corners.current = { southWest, northEast };
      latest.current.onRegionChangeComplete();
    },
    animateCamera: jest.fn(),
    getMapBoundaries: async () => corners.current,
    getCamera: async () => ({ center: corners.current.southWest }),
  }));

  useEffect(() => {
    latest.current.onLayout({ nativeEvent: { layout: { width: MAP_WIDTH } } });
    latest.current.onMapReady();
  }, []);

  return <View testID="map" {...props} />;
}
