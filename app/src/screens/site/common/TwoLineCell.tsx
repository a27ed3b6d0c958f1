import { AppText } from '@/components/common';
import type { ReactElement } from 'react';

export function TwoLineCell({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <>
      <AppText variant="strong" numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="small" numberOfLines={1}>
        {detail}
      </AppText>
    </>
  );
}
