import { colors, sizes, space } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

export function Wordmark({ isAbbreviated }: { isAbbreviated?: boolean }): ReactElement {
  return (
    <View style={styles.underline}>
      <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.letters}>
        {isAbbreviated ? 'SB' : 'SOLEBOARD'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  underline: {
    alignSelf: 'flex-start',
    paddingBottom: space.xs,
    borderBottomWidth: sizes.rule,
    borderBottomColor: colors.brand,
  },
  letters: { letterSpacing: space.xs },
});
