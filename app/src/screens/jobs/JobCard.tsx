import { AppText, Icon, Inline, RowCard, StatusTag } from '@/components/common';
import { jobStatuses } from '@/components/jobs/jobStatuses';
import { colors, sizes, space } from '@/theme';
import { formatJobReference, joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { JobRow } from './useJobRows';

export function JobCard({ row: { job, clientName }, onPress }: { row: JobRow; onPress(): void }): ReactElement {
  return (
    <RowCard onPress={onPress}>
      <View style={styles.block}>
        <Inline isSpread>
          <AppText variant="small">{formatJobReference(job.number)}</AppText>
          <StatusTag {...jobStatuses[job.status]} />
        </Inline>
        <AppText variant="heading" numberOfLines={2}>
          {job.siteAddress}
        </AppText>
        <Inline gap="xs">
          <Icon name="map-marker-outline" size={sizes.iconSmall} color={colors.secondary} />
          <AppText variant="small" numberOfLines={1}>
            {joinParts([job.town, job.postcode], ' ')}
          </AppText>
        </Inline>
      </View>
      <View style={styles.block}>
        <AppText variant="small" numberOfLines={1}>
          {clientName}
        </AppText>
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
