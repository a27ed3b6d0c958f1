import { sizes, space, textStyles } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** A label above its text, or beside it in a wide card. It renders nothing if `text` is empty. */
export function LabelledText({ label, text }: { label: string; text: string }): ReactElement | null {
  if (text === '') return null;
  return (
    <View style={styles.row}>
      <View style={styles.labelCell}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
      </View>
      <View style={styles.textCell}>
        <AppText selectable>{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  labelCell: { flexBasis: sizes.labelColumn, flexGrow: 1, flexShrink: 1 },
  textCell: { flexBasis: sizes.valueColumn, flexGrow: 8, flexShrink: 1 },
  label: { lineHeight: textStyles.body.lineHeight },
});
