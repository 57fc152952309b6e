import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useToast } from './useToast';
import { describeError } from '../utils/errors';

/**
 * The user can leave a screen or close a sheet during a slow request, and would then miss its error.
 * The returned function shows a toast in that case only.
 */
export function useLateFailureToast(summary = 'Couldn’t send.'): (failure: Error) => void {
  const navigation = useNavigation();
  const toast = useToast();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return (failure) => {
    if (isMounted.current && navigation.isFocused()) return;
    toast.showError(`${summary} ${describeError(failure)}`);
  };
}
