import { AppText, Button, Card, Inline } from '@/components/common';
import { TextField } from '@/components/fields';
import type { FieldBinding } from '@/hooks/useDraftForm';
import { STARTER_TERMS_CAUTION, starterTerms } from '@soleboard/core/signing/starterTerms';
import { useState, type ReactElement } from 'react';

const PREVIEW_LINE_COUNT = 3;

interface TermsFieldProps extends FieldBinding<string> {
  /** Chooses the starter wording that is offered while the field is empty. */
  clientKind: keyof typeof starterTerms;
}

/** Terms that are already written show their first lines until the user asks to edit them. */
export function TermsField({ clientKind, ...binding }: TermsFieldProps): ReactElement {
  const isEmpty = binding.value.trim() === '';
  const [isExpanded, setIsExpanded] = useState(isEmpty);
  const hint = Object.values(starterTerms).includes(binding.value) ? STARTER_TERMS_CAUTION : undefined;
  const changeText = (text: string): void => {
    setIsExpanded(true);
    binding.onChange(text);
  };
  if (!isExpanded && !isEmpty && !binding.error) {
    return (
      <Card>
        <AppText numberOfLines={PREVIEW_LINE_COUNT}>{binding.value}</AppText>
        {hint ? <AppText variant="small">{hint}</AppText> : null}
        <Inline>
          <Button
            variant="secondary"
            icon="pencil-outline"
            label="Read or edit"
            accessibilityLabel={`Read or edit terms for ${clientKind} clients`}
            onPress={() => setIsExpanded(true)}
          />
        </Inline>
      </Card>
    );
  }
  return (
    <Card>
      <TextField
        label={`Terms for ${clientKind} clients`}
        hidesLabel
        placeholder="Type or paste your terms"
        lineCount={isEmpty ? 2 : 10}
        hint={hint}
        {...binding}
        onChange={changeText}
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
