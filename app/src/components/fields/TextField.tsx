import { colors, sizes, space, textStyles } from '@/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { formatWithMask, type Mask } from 'react-native-mask-input';
import { AppText } from '../common';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';
import { postcodeMask, sortCodeMask, vatNumberMask } from './masks';
import { useSubmitOnEnter } from './useSubmitOnEnter';

const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  digits: { inputMode: 'numeric' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  postcode: { autoCapitalize: 'characters', autoCorrect: false, mask: postcodeMask },
  vatNumber: { autoCapitalize: 'characters', autoCorrect: false, mask: vatNumberMask },
  sortCode: { inputMode: 'numeric', mask: sortCodeMask },
} satisfies Record<string, TextInputProps & { mask?: Mask }>;

export interface TextFieldProps
  extends
    FieldFrameProps,
    Pick<
      TextInputProps,
      'placeholder' | 'autoFocus' | 'autoComplete' | 'keyboardType' | 'selectTextOnFocus' | 'readOnly'
    > {
  value: string | null | undefined;
  onChange(value: string): void;
  onBlur?(): void;
  /** Chooses the keyboard, capitalisation and mask. */
  kind?: keyof typeof kinds;
  /** Makes the field multi-line, with at least this many lines showing. */
  lineCount?: number;
  prefix?: string;
  suffix?: string;
}

export function TextField({
  label,
  hidesLabel,
  hint,
  error,
  value,
  onChange,
  onBlur,
  kind = 'text',
  lineCount,
  prefix,
  suffix,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const submitOnEnter = useSubmitOnEnter();
  const { mask, ...kindProps }: TextInputProps & { mask?: Mask } = kinds[kind];
  const changeText = (text: string): void =>
    onChange(mask ? formatWithMask({ text: text.toUpperCase(), mask }).masked : text);

  return (
    <FieldFrame label={label} hidesLabel={hidesLabel} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          fieldStyles.padded,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          inputProps.readOnly && fieldStyles.readOnly,
        ]}
      >
        {prefix ? (
          <AppText tone="neutral" isNumeric>
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          {...kindProps}
          {...inputProps}
          aria-label={label}
          value={value ?? ''}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          onSubmitEditing={lineCount ? undefined : submitOnEnter}
          multiline={lineCount !== undefined}
          // The field grows with its text. iOS only scrolls it clear of the keyboard if it cannot scroll itself.
          scrollEnabled={lineCount === undefined}
          placeholderTextColor={colors.secondary}
          style={[
            fieldStyles.input,
            lineCount !== undefined && [
              styles.multiline,
              { minHeight: Math.max(sizes.touch, lineCount * textStyles.body.lineHeight + 2 * space.md) },
            ],
          ]}
        />
        {suffix ? (
          <AppText tone="neutral" isNumeric>
            {suffix}
          </AppText>
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { paddingVertical: space.md, lineHeight: textStyles.body.lineHeight, textAlignVertical: 'top' },
});
