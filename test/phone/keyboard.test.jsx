import { TextField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

function renderSheet({ isKeyboardVisible }) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
  const onSave = jest.fn();
  const onClose = jest.fn();
  render(
    <Sheet title="Record payment" onClose={onClose} actions={[{ label: 'Save', onPress: onSave }]}>
      <TextField label="Amount" value="500" onChange={jest.fn()} />
    </Sheet>,
  );
  return { onSave, onClose };
}

it('submits a form on a physical Enter key', () => {
  const { onSave } = renderSheet({ isKeyboardVisible: false });
  fireEvent(screen.getByLabelText('Amount'), 'submitEditing');
  expect(onSave).toHaveBeenCalledTimes(1);
});

it('does not submit a form on the on-screen keyboard’s Done key', () => {
  const { onSave } = renderSheet({ isKeyboardVisible: true });
  fireEvent(screen.getByLabelText('Amount'), 'submitEditing');
  expect(onSave).not.toHaveBeenCalled();
});

it('closes a sheet on a press outside it', () => {
  const { onClose } = renderSheet({ isKeyboardVisible: false });
  fireEvent(screen.getByTestId('scrim'), 'responderRelease');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes only the on-screen keyboard on a press outside a sheet', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const { onClose } = renderSheet({ isKeyboardVisible: true });
  fireEvent(screen.getByTestId('scrim'), 'responderRelease');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});
