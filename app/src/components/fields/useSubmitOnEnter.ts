import { useAction } from '@/hooks/useAction';
import { useContext } from 'react';
import { Keyboard } from 'react-native';
import { SubmitContext } from '../frame/ActionButtons';

/** Returns an `onSubmitEditing` handler. A physical Enter key submits the form; an on-screen one only closes the keyboard. */
export function useSubmitOnEnter(): () => void {
  const submitAction = useAction(useContext(SubmitContext));
  return () => {
    if (!Keyboard.isVisible()) void submitAction.run();
  };
}
