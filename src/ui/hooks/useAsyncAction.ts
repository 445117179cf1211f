import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {isDiskFullError} from '../../services/isDiskFullError';
import {hideToast, showErrorToast} from '../overlays/toast';
import {useStableCallback} from './useStableCallback';

type AsyncAction<Arguments extends unknown[]> = {
  /** Has a constant identity. */
  runAction: (...args: Arguments) => void;
  isPending: boolean;
};

export function describeFailure(error: unknown, failureMessage = 'Nothing was changed.'): string {
  return isDiskFullError(error)
    ? 'This phone is out of storage. Free some space, then retry.'
    : failureMessage;
}

/**
 * Runs `action` once per double tap. A rejection shows a toast titled `failureTitle`, whose Retry
 * button calls the latest `action` with the same arguments.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  failureTitle: string,
  action: (...args: Arguments) => Promise<unknown>,
  failureMessage?: string,
): AsyncAction<Arguments> {
  const navigation = useNavigation();
  const [isPending, setIsPending] = useState(false);
  const statusRef = useRef<'idle' | 'pending' | 'failed'>('idle');
  const actionRef = useRef(action);

  useEffect(() => {
    actionRef.current = action;
  });

  // A Retry button must not outlive the screen whose input it would save.
  useEffect(
    () => () => {
      if (statusRef.current === 'failed') {
        hideToast();
      }
    },
    [],
  );

  async function executeAction(args: Arguments): Promise<void> {
    if (statusRef.current === 'pending') {
      return;
    }
    if (statusRef.current === 'failed') {
      hideToast();
    }
    statusRef.current = 'pending';
    setIsPending(true);
    try {
      await actionRef.current(...args);
      statusRef.current = 'idle';
    } catch (error) {
      statusRef.current = 'failed';
      console.error(`Action failed: failureTitle=${failureTitle}`, error);
      showErrorToast(failureTitle, describeFailure(error, failureMessage), () =>
        executeAction(args),
      );
    }
    setIsPending(false);
  }

  const runAction = useStableCallback((...args: Arguments) => {
    // A closing screen still receives taps during its transition.
    if (navigation.isFocused()) {
      executeAction(args);
    }
  });

  return {runAction, isPending};
}
