import { useState } from 'react';

interface ParsedTextOptions {
  value: number | null | undefined;
  onChange(value: number | null): void;
  parse(text: string): number | null;
  format(value: number): string;
}

/** Holds the text being typed for a numeric value. Blank text reports null; unreadable text reports NaN, which schemas refuse. */
export function useParsedText({ value, onChange, parse, format }: ParsedTextOptions): {
  value: string;
  onChange(text: string): void;
  onBlur(): void;
} {
  const [typed, setTyped] = useState<{ text: string; value: number | null } | null>(null);
  const current = value ?? null;
  const formatted = current === null || Number.isNaN(current) ? '' : format(current);
  return {
    value: typed && Object.is(typed.value, current) ? typed.text : formatted,
    onChange: (text) => {
      const parsed = text.trim() === '' ? null : (parse(text) ?? NaN);
      setTyped({ text, value: parsed });
      onChange(parsed);
    },
    onBlur: () => {
      if (!Number.isNaN(typed?.value)) setTyped(null);
    },
  };
}
