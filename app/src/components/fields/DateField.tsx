import { getDevice } from '@/device/current';
import { colors } from '@/theme';
import { formatDate } from '@soleboard/core/rules/calendar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton } from '../common';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';

interface DateTimeFieldProps extends FieldFrameProps {
  value: string | null | undefined;
  onChange(value: string): void;
  /** Adds a button that empties the field. */
  onClear?(): void;
  placeholder?: string;
}

function DateTimeField({
  mode,
  value,
  onChange,
  onClear,
  placeholder = `Choose a ${mode}`,
  ...frameProps
}: DateTimeFieldProps & { mode: 'date' | 'time' }): ReactElement {
  const { DateTimeInput } = getDevice();
  const text = value && (mode === 'date' ? formatDate(value) : value);
  return (
    <FieldFrame {...frameProps}>
      <View style={[fieldStyles.box, Boolean(frameProps.error) && fieldStyles.invalid]}>
        <View style={[styles.value, fieldStyles.padded]}>
          <Icon name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'} color={colors.secondary} />
          <AppText variant={text ? 'strong' : 'body'} tone={text ? undefined : 'neutral'} numberOfLines={1}>
            {text || placeholder}
          </AppText>
          <DateTimeInput mode={mode} label={frameProps.label} value={value || null} onChange={onChange} />
        </View>
        {onClear && value ? (
          <IconButton icon="close" label={`Clear ${frameProps.label}`} color={colors.secondary} onPress={onClear} />
        ) : null}
      </View>
    </FieldFrame>
  );
}

/** `value` is `YYYY-MM-DD`. */
export function DateField(props: DateTimeFieldProps): ReactElement {
  return <DateTimeField mode="date" {...props} />;
}

/** `value` is `HH:mm`. */
export function TimeField(props: DateTimeFieldProps): ReactElement {
  return <DateTimeField mode="time" {...props} />;
}

const styles = StyleSheet.create({
  value: { flex: 1, minWidth: 0, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
});
