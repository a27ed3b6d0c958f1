import { colors, fonts, sizes } from '@/theme';
import { parseDecimal } from '@soleboard/core/rules/numbers';
import { joinParts } from '@soleboard/core/rules/text';
import { clamp, round } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon, Touchable } from '../common';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';

interface StepperFieldProps extends FieldFrameProps {
  value: number;
  /** Only called with a value from `min` to `max`. Other text gets a message beside the field. */
  onChange(value: number): void;
  min: number;
  max: number;
  /** A whole step allows whole numbers only; a fractional one allows three decimals. */
  step?: number;
  unit?: string;
}

interface TypedText {
  text: string;
  isValid: boolean;
  /** The value that `text` was typed against, so that an outside change such as undo replaces the text. */
  value: number;
  /** The value before typing began. Invalid text restores it, so `5500` does not leave its valid prefix `55` applied. */
  initialValue: number;
}

export function StepperField({
  value,
  onChange,
  min,
  max,
  step = 1,
  unit = '',
  error,
  ...frameProps
}: StepperFieldProps): ReactElement {
  const { label } = frameProps;
  const isWhole = Number.isInteger(step);
  const [typed, setTyped] = useState<TypedText | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const activeText = typed?.value === value ? typed : null;

  const formatValue = (number: number): string =>
    joinParts([!isWhole && Number.isInteger(number) ? number.toFixed(1) : String(number), unit], ' ');
  const rangeMessage = `Enter ${isWhole ? 'a whole number from ' : ''}${formatValue(min)} to ${formatValue(max)}.`;
  const message = activeText && !activeText.isValid ? rangeMessage : error;

  const changeText = (text: string): void => {
    const trimmed = text.trim();
    const parsed = parseDecimal(
      unit && trimmed.toLowerCase().endsWith(unit.toLowerCase()) ? trimmed.slice(0, -unit.length) : trimmed,
    );
    const isValid = parsed !== null && parsed >= min && parsed <= max && round(parsed, isWhole ? 0 : 3) === parsed;
    const initialValue = activeText?.initialValue ?? value;
    const nextValue = isValid ? parsed : initialValue;
    setTyped({ text, isValid, value: nextValue, initialValue });
    if (nextValue !== value) onChange(nextValue);
  };

  const stepValue = (direction: 1 | -1): void => {
    setTyped(null);
    onChange(clamp(round(value + direction * step, 3), min, max));
  };

  const buttonStyle = [styles.button, !isWhole && styles.narrowButton];
  return (
    <FieldFrame {...frameProps} error={message}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focused, Boolean(message) && fieldStyles.invalid]}>
        <Touchable
          aria-label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => stepValue(-1)}
          style={buttonStyle}
        >
          <Icon name="minus" color={colors.secondary} />
        </Touchable>
        <TextInput
          aria-label={label}
          value={activeText?.text ?? formatValue(value)}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            if (activeText?.isValid) setTyped(null);
          }}
          keyboardType={min < 0 ? 'numbers-and-punctuation' : 'decimal-pad'}
          selectTextOnFocus
          style={[fieldStyles.input, styles.input]}
        />
        <Touchable
          aria-label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => stepValue(1)}
          style={buttonStyle}
        >
          <Icon name="plus" color={colors.secondary} />
        </Touchable>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { width: '35%', maxWidth: sizes.touch, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  // Leaves room for a decimal and its unit in a narrow column.
  narrowButton: { width: '28%' },
  input: { textAlign: 'center', fontFamily: fonts.semibold },
});
