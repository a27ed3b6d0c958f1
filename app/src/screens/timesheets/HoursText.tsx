import { AppText } from '@/components/common';
import { colors, tones, type textStyles } from '@/theme';
import type { ReactElement } from 'react';

/** A longer day total, such as 10.25, needs smaller type to fit a seventh of a small phone. */
const MAX_STRONG_LENGTH = 4;

interface HoursTextProps {
  hours: number;
  variant?: keyof typeof textStyles;
  isInvalid?: boolean;
}

/** A figure in a grid of hours. Zero shows as a dash. */
export function HoursText({ hours, variant, isInvalid }: HoursTextProps): ReactElement {
  if (hours === 0) {
    return (
      <AppText tone="neutral" maxFontSizeMultiplier={1.2}>
        –
      </AppText>
    );
  }
  return (
    <AppText
      variant={variant === 'strong' && String(hours).length > MAX_STRONG_LENGTH ? 'caption' : variant}
      color={isInvalid ? tones.danger.color : colors.ink}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
    >
      {String(hours)}
    </AppText>
  );
}
