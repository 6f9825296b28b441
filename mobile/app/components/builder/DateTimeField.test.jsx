// Android's two dialogs, through the library's own code down to its native modules.
import { Platform } from 'react-native';
import { press, renderApp } from '../../../testing/renderApp';
import { DateTimeField } from './DateTimeField';

const mockDateDialog = jest.fn();
const mockTimeDialog = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: jest.requireActual(
    '@react-native-community/datetimepicker/src/DateTimePickerAndroid.android',
  ).DateTimePickerAndroid,
}));
// Jest resolves files as an iPhone does.
jest.mock('@react-native-community/datetimepicker/src/picker', () => ({
  date: require('@react-native-community/datetimepicker/src/datepicker.android').default,
  time: require('@react-native-community/datetimepicker/src/timepicker.android').default,
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockDateDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options) => mockTimeDialog(options),
}));

const DAY_MS = 24 * 3600_000;
const DISMISSED = { action: 'dismissedAction' };
const DAY = { action: 'dateSetAction', timestamp: 2 * DAY_MS, utcOffset: 0 };
const TIME = { action: 'timeSetAction', timestamp: 2.5 * DAY_MS, utcOffset: 0 };

async function answer(day, time) {
  mockDateDialog.mockReset().mockResolvedValue(day);
  mockTimeDialog.mockReset().mockResolvedValue(time);
  const onChange = jest.fn();
  const range = { valueMs: DAY_MS, minMs: 1, maxMs: 9 * DAY_MS };
  await renderApp({ children: <DateTimeField label="Leaving" {...range} onChange={onChange} /> });
  await press(/^Leaving/);
  return onChange.mock.calls;
}

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
afterEach(() => jest.restoreAllMocks());

test('Android asks for a day within the range, then for a time on that day', async () => {
  expect(await answer(DAY, TIME)).toEqual([[TIME.timestamp]]);
  expect(mockDateDialog.mock.lastCall[0]).toMatchObject({
    value: DAY_MS,
    minimumDate: 1,
    maximumDate: 9 * DAY_MS,
  });
  expect(mockTimeDialog.mock.lastCall[0].value).toBe(DAY.timestamp);
});

test.each([
  ['day', DISMISSED, TIME],
  ['time', DAY, DISMISSED],
])('dismissing the %s changes nothing', async (name, day, time) => {
  expect(await answer(day, time)).toEqual([]);
});
