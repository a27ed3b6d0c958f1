import type { ReactElement } from 'react';
import { Chip, Inline } from '../common';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  onSelect(suggestion: string): void;
}

/** Values to fill the text field above with one press. It renders nothing if there are none. */
export function SuggestionChips({ suggestions, onSelect }: SuggestionChipsProps): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <Inline wraps>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          role="radio"
          label={suggestion}
          isSelected={false}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </Inline>
  );
}
