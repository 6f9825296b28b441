import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { statusOf } from '../../../core/route.js';
import { isSaved } from '../../../core/savedRoutes.js';
import version1 from '../../../core/testing/version1Routes.json';
import { zigzagSegment } from '../../testing/fixedSegments';
import { routeThrough, savedRouteThrough } from '../../testing/savedRoutes';
import { draftRecord } from '../context/DraftContext';
import { largeStore } from './largeStore';
import { routeStore } from './routeStore';

const filesOf = async ({ id }) => (await largeStore.getAllKeys()).filter((key) => key.includes(id));
const names = async () => (await routeStore.list()).summaries.map(({ name }) => name);

test('a draft and a saved route from version 1 open, built and still the same', async () => {
  const { built, builtSummary } = version1;
  const bodyId = `${built.id}.body`;
  const record = (value) => JSON.stringify({ version: 1, value });
  await AsyncStorage.setItem('twisty/draft', record(built));
  await AsyncStorage.setItem(`twisty/routes/${built.id}`, record({ ...builtSummary, bodyId }));
  await largeStore.setItem(`twisty/route-bodies/${bodyId}`, record(built));

  const draft = await draftRecord.read();
  expect(statusOf(draft)).toBe('built');
  expect(await routeStore.load(built.id)).toEqual(draft);
  expect(isSaved(draft, (await routeStore.list()).summaries)).toBe(true);
});

test('saving again replaces the route, and leaves one file', async () => {
  const route = await savedRouteThrough();
  const renamed = { ...route, name: 'Monday loop' };
  await routeStore.save(renamed);
  expect(await routeStore.load(route.id)).toEqual(renamed);
  expect(await names()).toEqual(['Monday loop']);
  expect(await filesOf(route)).toHaveLength(1);
});

test.each([
  [
    'the file',
    () => {
      const { write } = File.prototype;
      const spy = jest.spyOn(File.prototype, 'write').mockImplementation(function writeHalf(text) {
        write.call(this, text.slice(0, 100));
        spy.mockRestore();
        throw new Error('No space left');
      });
    },
  ],
  ['the summary', () => AsyncStorage.setItem.mockRejectedValueOnce(new Error('No space left'))],
])('a failed write of %s rejects, and keeps the old copy', async (part, fillDisk) => {
  const route = await savedRouteThrough();
  fillDisk();
  await expect(routeStore.save({ ...route, name: 'Lost' })).rejects.toThrow('No space left');
  expect(await routeStore.load(route.id)).toEqual(route);
  expect(await names()).toEqual(['Sunday loop']);
  expect(await filesOf(route)).toHaveLength(1);
});

test.each([
  ['damaged', '{"version":1,"val'],
  ['newer', '{"version":2,"value":{}}'],
])('a %s record hides no other, is not overwritten, and goes without trace', async (kind, text) => {
  const bad = await savedRouteThrough(undefined, 'Bad');
  await AsyncStorage.setItem(`twisty/routes/${bad.id}`, text);
  await savedRouteThrough(undefined, 'Good');
  expect(await routeStore.list()).toMatchObject({
    summaries: [{ name: 'Good' }],
    unreadableIds: [bad.id],
  });
  expect(await AsyncStorage.getItem(`twisty/routes/${bad.id}`)).toBe(text);

  await routeStore.remove(bad.id);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(bad.id))).toEqual([]);
  expect(await filesOf(bad)).toEqual([]);
});

test("200 long routes use a sliver of Android's 6 MB, and list without opening a file", async () => {
  const roads = Array.from({ length: 25 }, (_, n) => zigzagSegment(`road-${n}`, 'Road', 40, n));
  const route = await routeThrough(roads, 'x'.repeat(60));
  // Listing the folder is slow in Expo's mock, and there is nothing in it to clear up.
  jest.spyOn(largeStore, 'getAllKeys').mockResolvedValue([]);
  for (let n = 0; n < 200; n++) {
    await routeStore.save({ ...route, id: `long-${n}`, updatedAt: new Date(n).toISOString() });
  }
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.flat().join('').length).toBeLessThan(100_000);

  const read = jest.spyOn(largeStore, 'getItem');
  const { summaries } = await routeStore.list();
  expect([summaries.length, summaries[0].id]).toEqual([200, 'long-199']);
  expect(read).not.toHaveBeenCalled();
});
