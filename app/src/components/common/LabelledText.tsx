import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Stack } from './Layout';

/** A label above its value, for text too long for a `FactRow`. It renders nothing if `text` is empty. */
export function LabelledText({ label, text }: { label: string; text: string }): ReactElement | null {
  if (text === '') return null;
  return (
    <Stack gap="xs">
      <AppText variant="label">{label}</AppText>
      <AppText selectable>{text}</AppText>
    </Stack>
  );
}
