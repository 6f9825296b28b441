// Steps that the tests of a ride take.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { toPoint } from '../../core/geometry.js';
import { flatRouteOf } from '../../core/route.js';
import { crossCountryReply, madeUpPlan, spot } from '../../core/testing/madeUpRoute.js';
import { RideButtons } from '../app/components/RideButtons';
import { useResumeOffer } from '../app/hooks/useResumeOffer';
import { RideScreen } from '../app/screens/RideScreen';
import { rideLogs } from '../app/storage/rides';
import { press, renderApp, settle } from './renderApp';
import { deliverLocations } from './rideDevice';

// prettier-ignore
export const CORNER = madeUpPlan([[0, 0], [1000, 0], [1000, 1000], [1000, 1500]], { turns: { 1: 'left' }, picks: { a: [1, 2] } });

const Stack = createNativeStackNavigator();
let ts = 0;

/** A route's Start button, the offer to resume and the ride screen. `reroute` is the mock service. */
export async function openApp(route = CORNER) {
  const reroute = jest.fn(async (waypoints) => ({
    route: crossCountryReply(flatRouteOf(route), { waypoints }),
  }));
  function Home() {
    useResumeOffer();
    return <RideButtons route={route} />;
  }
  const children = (
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Ride" component={RideScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
  return { ...(await renderApp({ services: { route: reroute }, children })), reroute };
}

export async function startRide(route) {
  const view = await openApp(route);
  await press('Start');
  return view;
}

/** Delivers one batch of locations, a second apart, with iOS's mark for no heading. */
export async function rideThrough(coordinates, { speed = 20, fromTs = ts } = {}) {
  ts = fromTs;
  const locations = coordinates.map(toPoint).map(({ lat, lng }) => ({
    coords: { latitude: lat, longitude: lng, accuracy: 5, speed, heading: -1 },
    timestamp: (ts += 1000),
  }));
  await act(() => deliverLocations(locations));
  await settle();
}

/** The same from one spot to another, 20 m apart. */
export function rideFrom(from, to) {
  const count = Math.hypot(to[0] - from[0], to[1] - from[1]) / 20;
  const at = (i) => spot(from.map((m, k) => m + ((to[k] - m) * (i + 1)) / count));
  return rideThrough(Array.from({ length: count }, (_, i) => at(i)));
}

export const haltAt = (at) => rideThrough([spot(at)], { speed: 0 });

export async function endRide() {
  await press('End');
  await press('End ride');
}

export const savedLogs = async () => (await rideLogs.readAll()).values;
