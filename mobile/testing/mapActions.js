// Reads and touches the phone's map.
import { fireEvent, screen } from '@testing-library/react-native';
import { settle } from './renderApp';

export const BLUES = ['#6FB5F2', '#2F8AE0', '#1260C4', '#0A3A90', '#051A4F'];

export const drawnLines = () => screen.queryAllByTestId('polyline').map(({ props }) => props);

export const blueLines = () =>
  drawnLines().filter(({ strokeColor }) => BLUES.includes(strokeColor));

export async function tapMap([longitude, latitude]) {
  fireEvent.press(screen.getByTestId('map'), {
    nativeEvent: { coordinate: { latitude, longitude } },
  });
  await settle();
}

/** A rider's pan and pinch. */
export async function moveMap([longitude, latitude], zoom) {
  fireEvent(screen.getByTestId('map'), 'gesture', { center: { latitude, longitude }, zoom });
  await settle();
}
