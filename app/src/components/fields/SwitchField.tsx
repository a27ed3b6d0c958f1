import { colors, sizes, space, tones } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Fill, Icon, Touchable } from '../common';
import { FieldFrame } from './FieldFrame';

interface ToggleProps {
  label: string;
  hint?: string;
  error?: string;
  value: boolean | null | undefined;
  onChange(value: boolean): unknown;
  isDisabled?: boolean;
}

function Toggle({
  role,
  indicator,
  label,
  hint,
  error,
  value,
  onChange,
  isDisabled,
}: ToggleProps & { role: 'switch' | 'checkbox'; indicator: ReactElement }): ReactElement {
  return (
    <FieldFrame label={label} hidesLabel error={error}>
      <Touchable
        role={role}
        aria-checked={Boolean(value)}
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={[styles.row, role === 'switch' && styles.reversed]}
      >
        {indicator}
        <Fill>
          <AppText variant={role === 'switch' ? 'strong' : 'body'}>{label}</AppText>
          {hint ? <AppText variant="small">{hint}</AppText> : null}
        </Fill>
      </Touchable>
    </FieldFrame>
  );
}

/** The whole row is the touch target, for gloved hands. */
export function SwitchField(props: ToggleProps): ReactElement {
  const indicator = (
    <Icon
      name={props.value ? 'toggle-switch' : 'toggle-switch-off-outline'}
      size={sizes.touch}
      color={props.value ? tones.good.color : colors.secondary}
    />
  );
  return <Toggle role="switch" indicator={indicator} {...props} />;
}

export function CheckboxField(props: ToggleProps): ReactElement {
  const indicator = (
    <Icon
      name={props.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={sizes.iconLarge}
      color={props.value ? colors.ink : colors.secondary}
    />
  );
  return <Toggle role="checkbox" indicator={indicator} {...props} />;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  reversed: { flexDirection: 'row-reverse' },
});
