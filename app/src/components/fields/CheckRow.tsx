import { colors, radii, sizes, space, tones } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Fill, Icon, Inline, Touchable } from '../common';

interface CheckRowProps {
  label: string;
  hint: string;
  /** The words for the tick and the cross. Each button's accessible name is `<label>: <word>`. */
  verdicts: readonly [pass: string, fail: string];
  /** Null or undefined until answered. */
  value: boolean | null | undefined;
  onChange(value: boolean): void;
  error?: string | false;
  /** Shown under the row, for example a note about a failure. */
  children?: ReactNode;
}

/** One line of a checklist, with a tick and a cross large enough for gloved hands. Use it in a `RowCard`. */
export function CheckRow({ label, hint, verdicts, value, onChange, error, children }: CheckRowProps): ReactElement {
  const renderButton = (isPass: boolean): ReactElement => {
    const isSelected = value === isPass;
    const { color } = tones[isPass ? 'good' : 'danger'];
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${label}: ${verdicts[isPass ? 0 : 1]}`}
        onPress={() => onChange(isPass)}
        style={[styles.button, isSelected && { backgroundColor: color, borderColor: color }]}
      >
        <Icon
          name={isPass ? 'check' : 'close'}
          size={sizes.iconLarge}
          color={isSelected ? colors.card : colors.secondary}
        />
      </Touchable>
    );
  };
  return (
    <View style={styles.row}>
      <Inline>
        <Fill>
          <AppText variant="strong">{label}</AppText>
          <AppText variant="small">{hint}</AppText>
          {error ? (
            <AppText variant="label" tone="danger">
              {error}
            </AppText>
          ) : null}
        </Fill>
        <View role="radiogroup" aria-label={label} style={styles.buttons}>
          {renderButton(true)}
          {renderButton(false)}
        </View>
      </Inline>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.sm, gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
  },
});
