import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

type HostElement = ReturnType<typeof screen.getByRole>;

/** Delivers both presses before React renders, as a busy JavaScript thread does. */
export function pressTwice(element: HostElement): Promise<void> {
  return act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
}

export function pullToRefresh(): Promise<void> {
  return act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
}
