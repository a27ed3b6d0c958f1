import { space } from '@/theme';
import { xor } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, type IconName } from '../common';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
}

export interface ChoiceFieldProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** One of a few options, all in view. */
export function ChoiceField<Value>({ options, value, onChange, ...frameProps }: ChoiceFieldProps<Value>): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <View role="radiogroup" aria-label={frameProps.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

interface MultiChoiceFieldProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange(value: Value[]): void;
}

export function MultiChoiceField<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: MultiChoiceFieldProps<Value>): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <View role="group" aria-label={frameProps.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={value.includes(option.value)}
            onPress={() => onChange(xor(value, [option.value]))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
