import { useRef, useState } from 'react';
import { showErrorToast } from '../components/Toasts';

/**
 * Turns `action` into a button's handler: it ignores a second tap while running, and shows a
 * failure.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast,
) {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  function runAction(...args: Args): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...args)
      .catch(onError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run: runAction, isRunning };
}
