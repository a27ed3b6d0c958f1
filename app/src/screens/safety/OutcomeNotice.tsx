import { Notice } from '@/components/common';
import type { Outcome } from '@soleboard/core/safety/questions';
import type { ReactElement } from 'react';

export function OutcomeNotice({ outcome }: { outcome: Outcome | null }): ReactElement | null {
  return outcome && <Notice tone={outcome.tone} title={outcome.title} message={outcome.detail} />;
}
