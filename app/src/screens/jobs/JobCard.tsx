import { AppText, Icon, Inline, RowCard, StatusTag } from '@/components/common';
import { jobStatuses } from '@/components/jobs/jobStatuses';
import { colors, sizes, space } from '@/theme';
import { formatJobReference, joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { JobActivityLabel, JobValueLabel } from './JobActivityLabels';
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
            {joinParts([joinParts([job.town, job.postcode], ' '), clientName])}
          </AppText>
        </Inline>
      </View>
      <Inline isSpread style={styles.block}>
        <JobActivityLabel job={job} />
        <JobValueLabel jobId={job.id} />
      </Inline>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
