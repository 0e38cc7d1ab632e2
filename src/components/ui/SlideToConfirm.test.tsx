import { fireEvent, render, screen } from '@testing-library/react-native';
import { SlideToConfirm } from './SlideToConfirm';

async function renderSlider(onConfirm: () => void) {
  render(<SlideToConfirm label="Slide to send" onConfirm={onConfirm} />);
  fireEvent(await screen.findByTestId('SwipeButton'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
}

function sendTouch(eventName: string, fromX: number, toX: number) {
  const touch = {
    touchActive: true,
    previousPageX: fromX,
    currentPageX: toX,
    currentTimeStamp: toX + 1,
  };
  fireEvent(screen.getByTestId('SwipeThumb'), eventName, {
    nativeEvent: { touches: [] },
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: touch.currentTimeStamp,
      touchBank: [touch],
    },
  });
}

test('a drag continues across a render, and calls the newest handler', async () => {
  const newestHandler = jest.fn();
  await renderSlider(jest.fn());

  sendTouch('responderGrant', 0, 0);
  sendTouch('responderMove', 0, 120);
  screen.rerender(<SlideToConfirm label="Slide to send" onConfirm={newestHandler} />);
  sendTouch('responderMove', 120, 240);
  sendTouch('responderRelease', 240, 240);

  expect(newestHandler).toHaveBeenCalledTimes(1);
});

test('half a drag confirms nothing', async () => {
  const onConfirm = jest.fn();
  await renderSlider(onConfirm);

  sendTouch('responderGrant', 0, 0);
  sendTouch('responderMove', 0, 120);
  sendTouch('responderRelease', 120, 120);

  expect(onConfirm).not.toHaveBeenCalled();
});
