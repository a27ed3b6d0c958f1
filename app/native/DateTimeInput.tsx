import { Sheet } from '@/components/frame';
import type { DateTimeInputProps } from '@/device/types';
import { colors } from '@/theme';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getLondonDate, getLondonInstant, getLondonTime } from '@soleboard/core/rules/calendar';
import { useState, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';

const timeZoneName = 'Europe/London';

function toInstant(mode: DateTimeInputProps['mode'], value: string | null): Date {
  const now = new Date();
  if (!value) return now;
  return mode === 'date' ? getLondonInstant(value, '12:00') : getLondonInstant(getLondonDate(now), value);
}

/** Android has a dialog of its own; iOS has only a view, which is shown in a sheet. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactElement {
  const [sheetValue, setSheetValue] = useState<Date | null>(null);

  const selectInstant = (instant: Date): void => {
    setSheetValue(null);
    onChange(mode === 'date' ? getLondonDate(instant) : getLondonTime(instant));
  };

  const openPicker = (): void => {
    if (Platform.OS !== 'android') return setSheetValue(toInstant(mode, value));
    DateTimePickerAndroid.open({
      mode,
      value: toInstant(mode, value),
      timeZoneName,
      is24Hour: true,
      onValueChange: (_event, instant) => selectInstant(instant),
    });
  };

  return (
    <>
      <Pressable role="button" aria-label={label} onPress={openPicker} style={StyleSheet.absoluteFill} />
      {sheetValue && (
        <Sheet
          title={label}
          onClose={() => setSheetValue(null)}
          actions={[{ label: 'Done', onPress: () => selectInstant(sheetValue) }]}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={sheetValue}
            timeZoneName={timeZoneName}
            locale="en-GB"
            accentColor={colors.brand}
            onValueChange={(_event, instant) => setSheetValue(instant)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
