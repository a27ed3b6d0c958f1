import { useAction } from '@/hooks/useAction';
import { colors, sizes, space, tones } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { AppText, Fill, Icon, Inline, Touchable } from '../common';
import { FieldFrame } from './FieldFrame';

interface ToggleProps {
  label: string;
  hint?: string;
  error?: string;
  value: boolean | null | undefined;
  onChange(value: boolean): unknown;
  isDisabled?: boolean;
}

/** Pressing the label also toggles the switch, which gives gloved hands the whole row. */
export function SwitchField({ label, hint, error, value, onChange, isDisabled }: ToggleProps): ReactElement {
  const { run: toggleValue } = useAction(() => onChange(!value));
  return (
    <FieldFrame label={label} hidesLabel error={error}>
      <Inline gap="md">
        <Touchable
          role="none"
          accessible={false}
          tabIndex={-1}
          disabled={isDisabled}
          onPress={toggleValue}
          style={styles.switchLabel}
        >
          <AppText variant="strong">{label}</AppText>
          {hint ? <AppText variant="small">{hint}</AppText> : null}
        </Touchable>
        <Switch
          aria-label={label}
          value={Boolean(value)}
          onValueChange={toggleValue}
          disabled={isDisabled}
          color={tones.good.color}
          style={styles.switch}
        />
      </Inline>
    </FieldFrame>
  );
}

export function CheckboxField({ label, hint, error, value, onChange, isDisabled }: ToggleProps): ReactElement {
  return (
    <FieldFrame label={label} hidesLabel error={error}>
      <Touchable
        role="checkbox"
        aria-checked={Boolean(value)}
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.checkbox}
      >
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={sizes.iconLarge}
          color={value ? colors.ink : colors.secondary}
        />
        <Fill>
          <AppText>{label}</AppText>
          {hint ? <AppText variant="small">{hint}</AppText> : null}
        </Fill>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  switchLabel: { flex: 1, minHeight: sizes.touch, justifyContent: 'center' },
  switch: { height: sizes.switch },
  checkbox: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
