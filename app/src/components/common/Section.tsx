import type { Action } from '@/hooks/useAction';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { LinkButton } from './Button';
import { Inline, Stack } from './Layout';

interface SectionProps {
  title: string;
  hint?: string;
  link?: { label: string; onPress: Action; accessibilityLabel?: string } | false;
  children: ReactNode;
}

export function Section({ title, hint, link, children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm">
      <Inline isSpread>
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        {link ? <LinkButton {...link} /> : null}
      </Inline>
      {hint ? <AppText variant="small">{hint}</AppText> : null}
      {children}
    </Stack>
  );
}
