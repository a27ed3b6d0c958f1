import { Button, Card, Inline } from '@/components/common';
import { TextField } from '@/components/fields';
import type { FieldBinding } from '@/hooks/useDraftForm';
import { STARTER_TERMS_CAUTION, starterTerms } from '@soleboard/core/signing/starterTerms';
import type { ReactElement } from 'react';

interface TermsFieldProps extends FieldBinding<string> {
  /** Chooses the starter wording that is offered while the field is empty. */
  clientKind: keyof typeof starterTerms;
}

export function TermsField({ clientKind, ...binding }: TermsFieldProps): ReactElement {
  const isEmpty = binding.value.trim() === '';
  return (
    <Card>
      <TextField
        label={`Terms for ${clientKind} clients`}
        hidesLabel
        placeholder="Type or paste your terms"
        lineCount={isEmpty ? 2 : 10}
        hint={Object.values(starterTerms).includes(binding.value) ? STARTER_TERMS_CAUTION : undefined}
        {...binding}
      />
      {isEmpty && (
        <Inline>
          <Button
            variant="secondary"
            icon="text-box-plus-outline"
            label="Use starter wording"
            accessibilityLabel={`Use starter wording for ${clientKind} clients`}
            onPress={() => binding.onChange(starterTerms[clientKind])}
          />
        </Inline>
      )}
    </Card>
  );
}
