import type { ConfirmRequest } from '@/stores/overlayStore';
import { useState, type ReactElement } from 'react';
import { AppText } from '../common';
import { TextField } from '../fields/TextField';
import { ModalPanel } from './ModalPanel';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  inputLabel,
  resolve,
}: ConfirmRequest & { resolve(answer: string | null): void }): ReactElement {
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isMissingText = inputLabel !== undefined && text.trim() === '';

  const submitAnswer = (): void => {
    setIsSubmitted(true);
    if (!isMissingText) resolve(text.trim());
  };

  return (
    <ModalPanel
      title={title}
      onClose={() => resolve(null)}
      actions={[
        { label: 'Cancel', onPress: () => resolve(null) },
        { label: confirmLabel, variant: isDestructive ? 'danger' : 'primary', onPress: submitAnswer },
      ]}
    >
      <AppText>{message}</AppText>
      {inputLabel ? (
        <TextField
          label={inputLabel}
          value={text}
          onChange={setText}
          error={isSubmitted && isMissingText ? 'Fill this in.' : undefined}
          autoFocus
        />
      ) : null}
    </ModalPanel>
  );
}
