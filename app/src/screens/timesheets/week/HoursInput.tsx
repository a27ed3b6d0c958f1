import { fieldStyles } from '@/components/fields/FieldFrame';
import { useSubmitOnEnter } from '@/components/fields/useSubmitOnEnter';
import { fonts, tones } from '@/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

interface HoursInputProps {
  label: string;
  value: string;
  onChange(text: string): void;
  isBooked: boolean;
  isInvalid: boolean;
}

/** One cell of the hours grid. */
export function HoursInput({ label, value, onChange, isBooked, isInvalid }: HoursInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const submitOnEnter = useSubmitOnEnter();
  return (
    <View
      style={[
        fieldStyles.box,
        styles.box,
        isBooked && styles.booked,
        isFocused && fieldStyles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      <TextInput
        aria-label={label}
        keyboardType="decimal-pad"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={submitOnEnter}
        style={[fieldStyles.input, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignSelf: 'stretch' },
  booked: { backgroundColor: tones.info.tint },
  invalid: { borderColor: tones.danger.color, backgroundColor: tones.danger.tint },
  input: { textAlign: 'center', fontFamily: fonts.medium },
});
