import { colors, textStyles, tones, type Tone } from '@/theme';
import { mapValues } from 'lodash-es';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  color?: string;
  align?: 'center' | 'right';
  /** Uses tabular figures, for money. */
  isNumeric?: boolean;
}

export const AppText = memo(function AppText({
  variant = 'body',
  tone,
  color,
  align,
  isNumeric,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        tone && toneStyles[tone],
        color !== undefined && { color },
        align && { textAlign: align },
        isNumeric && styles.numeric,
        style,
      ]}
    >
      {children}
    </Text>
  );
});

const toneStyles = StyleSheet.create(mapValues(tones, ({ color }) => ({ color })));

const styles = StyleSheet.create({
  ...textStyles,
  text: { color: colors.ink, flexShrink: 1, fontWeight: 'normal', textAlign: 'left', writingDirection: 'ltr' },
  numeric: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
