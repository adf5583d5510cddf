import { useRef, useState } from 'react';
import { toast } from 'sonner-native';

import { getErrorMessage } from '@/services/api/errors';

import { useIsOffline } from './useConnection';

/** Returns a function that shows a failed call as a toast. */
export function useShowError(): (error: unknown) => void {
  const isOffline = useIsOffline();
  return (error) => void toast.error(getErrorMessage(error, isOffline), { id: 'error' });
}

/** Wraps an asynchronous action for a button: it ignores a second press and shows a failure. */
export function useAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
) {
  const showError = useShowError();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  function run(...actionArguments: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...actionArguments)
      .catch(showError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
