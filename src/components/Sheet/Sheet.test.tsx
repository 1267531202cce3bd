import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, KeyboardAvoidingView, Platform, Text } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { startFakeClock } from '../../../test/clock';
import { advanceTime } from '../../../test/environment';
import { renderScreen } from '../../../test/renderScreen';
import { Sheet } from './Sheet';

const ANIMATION_TIMEOUT_MS = 1000;
const DISCARD_QUESTION = 'Discard what you typed?';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function renderSheet({ hasUnsavedInput = false } = {}) {
  const onClose = jest.fn();
  const { user, navigation } = await renderScreen(() => (
    <Sheet
      title="Your answer"
      footer={<Text>Confirm</Text>}
      hasUnsavedInput={hasUnsavedInput}
      onClose={onClose}
    >
      <Text>Note</Text>
    </Sheet>
  ));
  // As in the app, the sheet must add its back listener after the navigator has added its own.
  await act(async () => navigation.reset({ routes: [{ name: 'Subject' }] }));
  await finishAnimation();
  return { user, onClose };
}

function finishAnimation() {
  return advanceTime(ANIMATION_TIMEOUT_MS);
}

function dragSheet(event: { translationY: number; velocityY: number }) {
  fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, [event]);
}

/** Android calls the most recently added listener first. */
function pressAndroidBack() {
  return addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });
}

beforeEach(() => {
  startFakeClock();
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe.each([
  ['the Close button', () => fireEvent.press(screen.getByRole('button', { name: 'Close' }))],
  ['Android’s back button', pressAndroidBack],
  ['a long drag', () => dragSheet({ translationY: 81, velocityY: 0 })],
  ['a fast drag', () => dragSheet({ translationY: 20, velocityY: 801 })],
  [
    'the escape gesture',
    () => fireEvent(screen.getByLabelText('Your answer'), 'accessibilityEscape'),
  ],
])('%s', (_description, dismissSheet) => {
  it('closes the sheet', async () => {
    const { onClose } = await renderSheet();

    await act(async () => dismissSheet());
    await finishAnimation();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('asks first when there is unsaved input', async () => {
    const { onClose } = await renderSheet({ hasUnsavedInput: true });

    await act(async () => dismissSheet());
    await finishAnimation();

    expect(screen.getByRole('alert')).toHaveTextContent(DISCARD_QUESTION);
    expect(onClose).not.toHaveBeenCalled();
  });
});

it('stays open after a short, slow drag', async () => {
  const { onClose } = await renderSheet();

  await act(async () => dragSheet({ translationY: 80, velocityY: 800 }));
  await finishAnimation();

  expect(onClose).not.toHaveBeenCalled();
});

it('closes once when Close is pressed again during the animation', async () => {
  const { user, onClose } = await renderSheet();
  await user.press(screen.getByRole('button', { name: 'Close' }));

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await finishAnimation();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps Android’s back press from reaching the navigator', async () => {
  await renderSheet();

  const isHandled = pressAndroidBack();

  expect(isHandled).toBe(true);
});

it.each(['Note', 'Confirm'])('pads %s above the keyboard on Android', async text => {
  await renderSheet();

  const keyboardAvoider = screen.UNSAFE_getByType(KeyboardAvoidingView);

  expect(keyboardAvoider.props.behavior).toBe('padding');
  expect(within(keyboardAvoider).getByText(text)).toBeOnTheScreen();
});

describe('the discard prompt', () => {
  async function openDiscardPrompt() {
    const view = await renderSheet({ hasUnsavedInput: true });
    await view.user.press(screen.getByRole('button', { name: 'Close' }));
    return view;
  }

  it('replaces the footer and leaves the content visible', async () => {
    await openDiscardPrompt();

    expect(screen.queryByText('Confirm')).not.toBeOnTheScreen();
    expect(screen.getByText('Note')).toBeOnTheScreen();
  });

  it('closes the sheet on Discard', async () => {
    const { user, onClose } = await openDiscardPrompt();

    await user.press(screen.getByRole('button', { name: 'Discard' }));
    await finishAnimation();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('restores the footer on Keep editing', async () => {
    const { user } = await openDiscardPrompt();

    await user.press(screen.getByRole('button', { name: 'Keep editing' }));

    expect(screen.getByText('Confirm')).toBeOnTheScreen();
  });
});
