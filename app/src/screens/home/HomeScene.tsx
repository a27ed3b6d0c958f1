import { AppText } from '@/components/common';
import { useCompany } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useToday';
import { colors, sizes, space } from '@/theme';
import { formatDate } from '@soleboard/core/rules/calendar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The top of the phone's Home. */
export function HomeScene(): ReactElement {
  return (
    <View style={styles.scene}>
      <AppText variant="small">{formatDate(useToday(), 'dddd D MMMM')}</AppText>
      <AppText variant="title">{useCompany().name}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    padding: space.lg,
    backgroundColor: colors.scene,
    borderBottomWidth: sizes.rule,
    borderBottomColor: colors.brand,
  },
});
