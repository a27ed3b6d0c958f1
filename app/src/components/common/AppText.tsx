import { colors, textStyles, tones, type Tone } from '@/theme';
import { memo, type ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';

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
  color = tone && tones[tone].color,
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

const styles = StyleSheet.create({
  ...textStyles,
  text: { color: colors.ink, flexShrink: 1 },
  numeric: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
