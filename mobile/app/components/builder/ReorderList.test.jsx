// The phone's list, through the real draggable list, its measurements and its pan gesture.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { openDraft, order } from '../../../testing/builderSteps';

const ROW_HEIGHT = 60;

const pan = () => screen.UNSAFE_getByType(GestureDetector).props.gesture;
const frames = () => act(() => new Promise((resolve) => setTimeout(resolve, 50)));

/** Tells the list what a phone would: its size, and where each row lies. */
async function layOut() {
  const layout = (height) => ({ nativeEvent: { layout: { x: 0, y: 0, width: 360, height } } });
  const rows = screen.getAllByTestId(/^pick-/);
  fireEvent(screen.UNSAFE_getByType(GestureDetector).findByType(View), 'layout', layout(600));
  rows.forEach((row, index) => {
    View.prototype.measureLayout.mockImplementation((list, answer) =>
      answer(0, index * ROW_HEIGHT, 360, ROW_HEIGHT),
    );
    fireEvent(row, 'layout', layout(ROW_HEIGHT));
  });
  fireEvent(rows[0], 'contentSizeChange', 360, 600);
  const viewableItems = rows.map((row, index) => ({ index, isViewable: true }));
  fireEvent(rows[0], 'viewableItemsChanged', { viewableItems });
  await frames();
}

async function drag(index, translationY) {
  const step = async (name, state) => {
    act(() => pan().handlers[name]({ state, translationY }));
    await frames();
  };
  await step('onBegin', State.BEGAN);
  await step('onTouchesDown', State.BEGAN);
  fireEvent(
    screen.getAllByTestId('drag-handle', { includeHiddenElements: true })[index],
    'pressIn',
  );
  await frames();
  await step('onUpdate', State.ACTIVE);
  await step('onEnd', State.END);
}

test('dragging the third road to the top moves it, and turns Optimise off', async () => {
  await openDraft();
  await layOut();
  await drag(2, -1.8 * ROW_HEIGHT);
  await screen.findByRole('switch', { name: 'Optimise order', checked: false });
  expect(order()).toEqual(['farm-lane', 'corkscrew', 'winter-pass']);
});

test('only a swipe that begins on the handles drags, so that the rest of the list scrolls', async () => {
  await openDraft();
  expect(pan().config.hitSlop).toEqual({ left: 0, width: 48 });
});
