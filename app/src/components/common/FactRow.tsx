import { colors, space } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** A label on the left and its value on the right, for use inside a `Card`. */
export function FactRow({
  label,
  value,
  isEmphasised,
}: {
  label: string;
  value: string;
  isEmphasised?: boolean;
}): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        variant={isEmphasised ? 'title' : 'body'}
        color={isEmphasised ? colors.ink : colors.secondary}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={isEmphasised ? 'title' : 'body'}
        align="right"
        isNumeric={value.includes('£')}
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.lg },
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
