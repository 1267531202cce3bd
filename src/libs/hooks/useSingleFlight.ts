import { useRef } from 'react';

/**
 * Wraps `runTask` so that a call made during another one shares that one's result. The second
 * press of a double tap can arrive before React has disabled the button.
 */
export function useSingleFlight<Input, Result>(
  runTask: (input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const pendingTask = useRef<Promise<Result>>(null);
  return input => {
    pendingTask.current ??= runTask(input).finally(() => {
      pendingTask.current = null;
    });
    return pendingTask.current;
  };
}
