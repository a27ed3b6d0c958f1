import type { ReactElement } from 'react';
import { Button, Notice } from '../common';

/** Tells the user that a form holds what they typed earlier, and lets them drop it. */
export function DraftNotice({ form }: { form: { isRestored: boolean; discardDraft(): void } }): ReactElement | null {
  if (!form.isRestored) return null;
  return (
    <Notice tone="info" icon="history" message="We kept what you typed last time. It is not saved yet.">
      <Button variant="secondary" label="Start again" onPress={form.discardDraft} />
    </Notice>
  );
}
