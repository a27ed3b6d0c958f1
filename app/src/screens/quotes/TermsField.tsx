import { Button, Inline } from '@/components/common';
import { TextField } from '@/components/fields';
import type { FieldBinding } from '@/hooks/useDraftForm';
import { STARTER_TERMS_CAUTION, starterTerms } from '@soleboard/core/signing/starterTerms';
import type { ReactElement } from 'react';

interface TermsFieldProps extends FieldBinding<string> {
  /** Button labels of the starter wordings to offer while the field is empty. */
  starters: Partial<Record<keyof typeof starterTerms, string>>;
  lineCount: number;
}

export function TermsField({ starters, lineCount, ...binding }: TermsFieldProps): ReactElement {
  const isEmpty = binding.value.trim() === '';
  const isStarter = Object.values(starterTerms).includes(binding.value);
  const renderStarter = (kind: keyof typeof starterTerms): ReactElement | null =>
    starters[kind] ? (
      <Button
        variant="secondary"
        icon="text-box-plus-outline"
        label={starters[kind]}
        onPress={() => binding.onChange(starterTerms[kind])}
      />
    ) : null;
  return (
    <>
      <TextField
        label="Terms"
        hidesLabel
        placeholder="Type or paste your terms"
        lineCount={isEmpty ? 2 : lineCount}
        hint={isStarter ? STARTER_TERMS_CAUTION : undefined}
        {...binding}
      />
      {isEmpty && (
        <Inline wraps>
          {renderStarter('private')}
          {renderStarter('business')}
        </Inline>
      )}
    </>
  );
}
