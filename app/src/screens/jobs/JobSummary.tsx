import { AppText, Fill, Inline, StatusTag, Touchable } from '@/components/common';
import { jobStatuses } from '@/components/jobs/jobStatuses';
import { SiteContactButtons } from '@/components/jobs/SiteContactButtons';
import { useLayout } from '@/hooks/useLayout';
import { usePageWidthStyle } from '@/hooks/usePageWidthStyle';
import { useRecord } from '@/hooks/useRecords';
import type { JobTabProps } from '@/navigation/feature';
import { colors, sizes, space } from '@/theme';
import { formatJobReference, joinParts } from '@soleboard/core/rules/text';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

export function JobSummary({ job }: JobTabProps): ReactElement {
  const { isWide } = useLayout();
  const pageWidthStyle = usePageWidthStyle();
  const client = useRecord('clients', job.clientId);
  const [isExpanded, setIsExpanded] = useState(false);
  const lineLimit = isExpanded ? undefined : 2;
  const notes = joinParts([job.description, job.siteContactName && `On site: ${job.siteContactName}`]);
  return (
    <View style={styles.band}>
      <View style={[pageWidthStyle, styles.summary, isWide && styles.wideSummary]}>
        <Inline style={isWide && styles.wideDetails}>
          <Fill>
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroll}>
              <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.details}>
                <AppText variant="strong" numberOfLines={lineLimit}>
                  {client?.name}
                </AppText>
                <AppText variant="small">
                  {joinParts([joinParts([job.town, job.postcode], ' '), formatJobReference(job.number)])}
                </AppText>
                {notes ? (
                  <AppText variant="small" numberOfLines={lineLimit}>
                    {notes}
                  </AppText>
                ) : null}
              </Touchable>
            </ScrollView>
          </Fill>
          <StatusTag {...jobStatuses[job.status]} />
        </Inline>
        <SiteContactButtons job={job} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: colors.card },
  summary: { gap: space.md, paddingTop: space.md },
  wideSummary: { flexDirection: 'row', alignItems: 'center' },
  wideDetails: { flex: 1 },
  scroll: { maxHeight: 5 * space.xxxl },
  details: { minHeight: sizes.touch, justifyContent: 'center' },
});
