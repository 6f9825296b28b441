import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import { boundsHold, boundsOf } from '../../../../core/bounds.js';
import { distanceM, lineLengthM, midpointOf, moveBy, toPoint } from '../../../../core/geometry.js';
import { scoreLine } from '../../../../core/score.js';
import { SEGMENTS, zigzagSegment } from '../../../testing/fixedSegments';
import { BLUES, blueLines, drawnLines, moveMap, tapMap } from '../../../testing/mapActions';
import { drawLine, moveCamera, pictureOf } from '../../../testing/mapsStandIn';
import { renderApp, settle } from '../../../testing/renderApp';
import { palette } from '../../constants/theme';
import { metresPerPointAt } from './detail';
import { RoadMap } from './RoadMap';
import { widthOf } from './strokes';
import { MAX_STROKES, useStrokeLayers } from './useStrokeLayers';

const [CORKSCREW, WINTER_PASS] = SEGMENTS;
const Stack = createNativeStackNavigator();
const Nothing = () => null;

/** A map alone on a screen, with ways to change its props and to cover it with another screen. */
async function showMap(firstProps) {
  const navigation = createNavigationContainerRef();
  let setProps;
  function MapAlone() {
    const [props, set] = useState(firstProps);
    setProps = set;
    return <RoadMap {...props} />;
  }
  await renderApp({
    children: (
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Map" component={MapAlone} />
          <Stack.Screen name="Other" component={Nothing} />
        </Stack.Navigator>
      </NavigationContainer>
    ),
  });
  async function step(action) {
    await act(async () => action());
    await settle();
  }
  return {
    change: (changes) => step(() => setProps((props) => ({ ...props, ...changes }))),
    leave: () => step(() => navigation.navigate('Other')),
    comeBack: () => step(() => navigation.goBack()),
  };
}

/** A road of 250 m stretches with these scores, from south to north. */
function roadOf(id, scores, eastKm = 0) {
  const geometry = [zigzagSegment(id, id, 0, eastKm).geometry[0]];
  for (const score of scores) {
    for (let i = 0; i < 25; i++) {
      geometry.push(moveBy(geometry.at(-1), score * 0.15 * (i % 2 ? 1 : -1), 10));
    }
  }
  return { id, geometry, score: scoreLine(geometry), lengthM: lineLengthM(geometry) };
}

const PASS = roadOf('pass', [5, 5, 90, 5, 5, 50, 50, 5]);
const MIDDLE = midpointOf(PASS.geometry);

const colours = () => blueLines().map(({ strokeColor }) => strokeColor);
const toCoordinates = ({ coordinates }) => coordinates.map((at) => [at.longitude, at.latitude]);
const markers = () => screen.getAllByTestId('marker');

afterEach(() => jest.restoreAllMocks());

describe('the shading', () => {
  test('every point of score is a wider line, and each band has its width in the middle', () => {
    for (let score = 1; score <= 100; score++) {
      expect(widthOf(score)).toBeGreaterThan(widthOf(score - 1));
    }
    expect([10, 30, 50, 70, 90].map(widthOf)).toEqual([3.5, 4.5, 5.5, 6.5, 7.5]);
    expect(widthOf(18) - widthOf(6)).toBeGreaterThan(1);
  });

  test.each(['segments', 'picks'])('%s show tighter stretches close up, in view', async (prop) => {
    await showMap({ [prop]: [PASS] });
    await moveMap(MIDDLE, 10);
    expect(colours()).toEqual([BLUES[1]]);

    await moveMap(MIDDLE, 13);
    expect(colours()).toEqual([BLUES[1], BLUES[4], BLUES[2]]);
    const [road, ...stretches] = blueLines();
    expect(stretches.map((line) => Math.round(lineLengthM(toCoordinates(line))))).toEqual([
      250, 500,
    ]);
    expect(stretches.every(({ zIndex }) => zIndex > road.zIndex)).toBe(true);

    await moveMap(moveBy(MIDDLE, 90, 20_000), 13);
    expect(colours()).toEqual([BLUES[1]]);
  });

  test('a small pan redraws nothing', async () => {
    await showMap({ segments: [PASS], routeLine: CORKSCREW.geometry });
    await moveMap(MIDDLE, 13);
    drawLine.mockClear();
    await moveMap(moveBy(MIDDLE, 90, 300), 13.1);
    expect(drawLine).not.toHaveBeenCalled();
  });

  test('the fullest map stays within its cap, and keeps the darkest stretches', () => {
    const scores = Array.from({ length: 12 }, (_, i) => (i % 2 ? 0 : i === 6 ? 95 : 50));
    const long = roadOf('long', scores);
    const copies = (count, name) =>
      Array.from({ length: count }, (_, i) => ({ ...long, id: `${name}${i}` }));
    const props = {
      segments: copies(100, 'found'),
      picks: copies(25, 'pick'),
      selected: long,
      stretch: PASS.geometry,
      routeLine: long.geometry,
      turnLine: PASS.geometry,
    };
    const detail = { bounds: boundsOf(long.geometry), metresPerPoint: 10 };
    const { result } = renderHook(() => useStrokeLayers(props, detail));
    const lines = Object.values(result.current).flat();
    expect(lines.length).toBeGreaterThan(MAX_STROKES - 120);
    expect(lines.length).toBeLessThanOrEqual(MAX_STROKES);
    expect(lines.filter(({ color }) => color === BLUES[4])).toHaveLength(126);
  });

  test("a pick's blue is wider than the orange round it", async () => {
    await showMap({ picks: [SEGMENTS.at(-1)] });
    const [edge, casing, blue] = drawnLines().map(({ strokeWidth }) => strokeWidth);
    expect(blue).toBeGreaterThan(edge - casing);
  });
});

describe('the route and its pins', () => {
  const line = [MIDDLE, moveBy(MIDDLE, 90, 4000)];
  const arrows = () => drawnLines().filter(({ strokeColor }) => strokeColor === palette.text);

  test.each([
    ['east', line, 1],
    ['west', line.toReversed(), -1],
  ])(
    'arrows point %s with the line, unless it is stale or being ridden',
    async (_, routeLine, sign) => {
      const map = await showMap({ routeLine });
      await moveMap(midpointOf(line), 13);
      expect(arrows().length).toBeGreaterThan(1);
      for (const [arm, tip] of arrows().map(toCoordinates)) {
        expect(Math.sign(tip[0] - arm[0])).toBe(sign);
      }
      await map.change({ isStale: true });
      expect(arrows()).toEqual([]);
      await map.change({ isStale: false, markers: [{ kind: 'rider', ...toPoint(MIDDLE) }] });
      expect(arrows()).toEqual([]);
    },
  );

  test('pins step apart along their roads, and join where there is no room', async () => {
    const picks = [0, 0.02, 0.04].map((eastKm, i) => zigzagSegment(`r${i}`, 'Road', 30, eastKm));
    await showMap({ picks });
    await moveMap(MIDDLE, 13);
    const [first, ...others] = markers().map(
      ({ props }) => toCoordinates({ coordinates: [props.coordinate] })[0],
    );
    expect(others).toHaveLength(2);
    for (const other of others) {
      expect(distanceM(first, other) / metresPerPointAt(13, 46)).toBeGreaterThan(24);
    }
    await moveMap(MIDDLE, 9);
    expect(markers()).toHaveLength(1);
    expect(screen.getByText('1+')).toBeTruthy();
  });

  test('a numbered pin selects its own road, also where its head lies over another', async () => {
    const head = moveBy(midpointOf(CORKSCREW.geometry), 0, 20 * metresPerPointAt(12, 46));
    const beneath = { ...WINTER_PASS, geometry: [moveBy(head, 270, 900), moveBy(head, 90, 900)] };
    const onSelect = jest.fn();
    await showMap({ picks: [CORKSCREW], segments: [beneath], onSelect });
    await moveMap(head, 12);
    await tapMap(moveBy(head, 90, 200));
    fireEvent.press(markers()[0]);
    await tapMap(beneath.geometry[0]);
    expect(onSelect.mock.calls).toEqual([[CORKSCREW], [CORKSCREW], [beneath]]);
  });
});

describe('taps and bounds', () => {
  test.each([10, 15])('at zoom %d a tap reaches 22 points, and no further', async (zoom) => {
    const road = { ...CORKSCREW, geometry: [MIDDLE, moveBy(MIDDLE, 0, 500)] };
    const onSelect = jest.fn();
    await showMap({ segments: [road], onSelect });
    await moveMap(MIDDLE, zoom);
    for (const points of [21, 23]) {
      await tapMap(moveBy(MIDDLE, 90, points * metresPerPointAt(zoom, 46)));
    }
    expect(onSelect.mock.calls).toEqual([[road], [null]]);
  });

  test('a focus is framed in what the cover leaves, and a gesture releases it', async () => {
    const onViewChange = jest.fn();
    const seen = () => onViewChange.mock.lastCall[0];
    const focus = { bounds: boundsOf(CORKSCREW.geometry) };
    const map = await showMap({ focus, cover: { top: 60, bottom: 700 }, onViewChange });
    expect(CORKSCREW.geometry.every((at) => boundsHold(seen().bounds, at))).toBe(true);
    expect(seen().bounds[3] - seen().bounds[1]).toBeLessThan(0.02);
    expect(seen().byRider).toBe(false);

    await moveMap([179.99, -17], 10);
    expect(seen()).toMatchObject({ byRider: true, zoom: 10, centre: { lat: -17, lng: 179.99 } });
    expect(seen().bounds[0]).toBeGreaterThan(seen().bounds[2]);
    await map.change({ cover: { bottom: 200 } });
    expect(seen().centre.lat).toBe(-17);
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('a pick removed on another screen is gone on return, and the view is kept', async () => {
    const onViewChange = jest.fn();
    const map = await showMap({ picks: [CORKSCREW, WINTER_PASS], onViewChange });
    await moveMap(MIDDLE, 10);
    await map.leave();
    await map.change({ picks: [WINTER_PASS] });
    await map.comeBack();
    expect(colours()).toEqual([BLUES[3]]);
    expect(onViewChange.mock.lastCall[0]).toMatchObject({ zoom: 10, centre: toPoint(MIDDLE) });
  });

  test('a rebuilt route is still the new one after leaving and coming back', async () => {
    const map = await showMap({ routeLine: CORKSCREW.geometry });
    await map.change({ routeLine: WINTER_PASS.geometry });
    await map.leave();
    await map.comeBack();
    const route = drawnLines().find(({ strokeColor }) => strokeColor === palette.orange);
    expect(toCoordinates(route)).toEqual(WINTER_PASS.geometry);
  });

  test("the rider's arrow points the way they ride, on a map that follows and one that does not", async () => {
    const riding = (heading) => [{ kind: 'rider', ...toPoint(MIDDLE), heading }];
    const turnOnScreen = () => {
      const [arrow] = markers()[0].findAll(
        ({ type, props }) => type === 'View' && StyleSheet.flatten(props.style)?.transform,
      );
      return StyleSheet.flatten(arrow.props.style).transform[0].rotate;
    };
    const focus = { centre: toPoint(MIDDLE), heading: 40, zoom: 16 };
    const map = await showMap({ markers: riding(40), focus });
    expect(turnOnScreen()).toBe('0deg');
    const pictured = markers()[0];
    await map.change({ markers: riding(130), focus: null });
    expect(turnOnScreen()).toBe('90deg');
    expect(markers()[0] === pictured).toBe(false);
  });

  test("a pin's picture holds its tip and its name", async () => {
    await showMap({ markers: [{ kind: 'place', text: 'Upper Village', ...toPoint(MIDDLE) }] });
    const picture = pictureOf(markers()[0]);
    const isTip = ({ type, props }) =>
      type === 'View' && StyleSheet.flatten(props.style)?.borderTopColor;
    expect(picture.findAll(isTip)).toHaveLength(1);
    expect(picture).toHaveTextContent('Upper Village');
  });

  test('with the screen off the map gets no commands, and then just the last', async () => {
    const listen = jest.spyOn(AppState, 'addEventListener');
    const becomes = (state) =>
      act(async () => {
        AppState.currentState = state;
        listen.mock.calls.forEach(([, listener]) => listener(state));
      });
    const at = (metres) => ({ centre: toPoint(moveBy(MIDDLE, 0, metres)), zoom: 16 });
    const map = await showMap({ focus: at(0) });
    await becomes('background');
    moveCamera.mockClear();
    drawLine.mockClear();
    for (const metres of [20, 40, 60]) {
      await map.change({ focus: at(metres), turnLine: [MIDDLE, moveBy(MIDDLE, 0, metres)] });
    }
    expect(moveCamera).not.toHaveBeenCalled();
    expect(drawLine).not.toHaveBeenCalled();
    await becomes('active');
    expect(moveCamera.mock.calls.map(([{ center }]) => center.latitude)).toEqual([
      at(60).centre.lat,
    ]);
  });
});
