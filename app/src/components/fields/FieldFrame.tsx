import { colors, fonts, fontSizes, radii, sizes, space, tones } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common';

export interface FieldFrameProps {
  label: string;
  /** Keeps `label` as the accessible name only, for a field under a column heading. */
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hidesLabel,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View style={fieldStyles.frame}>
      {!hidesLabel && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <AppText variant="label" tone="danger" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="small">{hint}</AppText> : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  frame: { gap: space.xs },
  box: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  padded: { paddingHorizontal: space.md, gap: space.sm },
  focused: { borderColor: colors.ink },
  invalid: { borderColor: tones.danger.color },
  readOnly: { backgroundColor: colors.page },
  // The box shows focus, so the browser's own outline is turned off. 16 px stops iOS Safari zooming on focus.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: fontSizes.heading,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
