import { AppText, Fill, Inline, StatusTag, Touchable } from '@/components/common';
import { jobStatuses } from '@/components/jobs/jobStatuses';
import { SiteContactButtons } from '@/components/jobs/SiteContactButtons';
import { useLayout } from '@/hooks/useLayout';
import { useRecord } from '@/hooks/useRecords';
import type { JobTabProps } from '@/navigation/feature';
import { colors, space } from '@/theme';
import { formatJobReference, joinParts } from '@soleboard/core/rules/text';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

export function JobSummary({ job }: JobTabProps): ReactElement {
  const { isWide } = useLayout();
  const client = useRecord('clients', job.clientId);
  const [isExpanded, setIsExpanded] = useState(false);
  const notes = joinParts([job.description, job.siteContactName && `On site: ${job.siteContactName}`]);
  return (
    <View style={[styles.summary, isWide && styles.wideSummary]}>
      <Inline style={isWide && styles.wideDetails}>
        <Fill>
          <AppText variant="strong" numberOfLines={2}>
            {client?.name}
          </AppText>
          <AppText variant="small">
            {joinParts([joinParts([job.town, job.postcode], ' '), formatJobReference(job.number)])}
          </AppText>
          {notes ? (
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.notes}>
              <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
                <AppText variant="small" numberOfLines={isExpanded ? undefined : 2}>
                  {notes}
                </AppText>
              </Touchable>
            </ScrollView>
          ) : null}
        </Fill>
        <StatusTag {...jobStatuses[job.status]} />
      </Inline>
      <SiteContactButtons job={job} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md, backgroundColor: colors.card },
  wideSummary: { flexDirection: 'row', alignItems: 'center' },
  wideDetails: { flex: 1 },
  notes: { maxHeight: 5 * space.xxxl },
});
