import { AppText, Card, Columns, Notice, Section } from '@/components/common';
import { useRecordsWhere } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { isSameHire, listHireQuotes } from '@soleboard/core/quotes/agreedHire';
import { describeHire, formatQuoteNumber } from '@soleboard/core/quotes/wording';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatDate, type CalendarDate } from '@soleboard/core/rules/calendar';
import { coversUnchargeableWeek, getNextHireDueDate } from '@soleboard/core/money/hireWeeks';
import { formatPence } from '@soleboard/core/rules/money';
import { formatCount, formatInvoiceReference } from '@soleboard/core/rules/text';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { HireSheet } from './HireSheet';
import { HireWarningNotice } from './HireWarningNotice';
import { useHireWarnings } from './useHireWarnings';

function describeNextWeek(job: RecordOf<'jobs'>, today: CalendarDate): string {
  if (!job.hireStart) return 'Hire starts at the first handover, or on a date that you set.';
  if (job.weeklyHireRate === 0) return 'Set a weekly rate to invoice the weeks after those included.';
  const nextDate = getNextHireDueDate(job, today);
  if (nextDate) return `The next extra week can be invoiced on ${formatDate(nextDate)}.`;
  return job.status === 'live'
    ? 'No more weeks will be added, although the job is live. Clear the off-hire date if the hire goes on.'
    : 'No more weeks will be added.';
}

/** A job has one weekly rate, so the office decides whether it covers every accepted quote. */
function DifferingQuotesNotice({ jobId }: { jobId: string }): ReactElement | null {
  const quotes = listHireQuotes(useRecordsWhere('quotes', 'jobId', jobId));
  if (quotes.every((quote) => isSameHire(quote, quotes[0]))) return null;
  const quoteLines = quotes.map((quote) => `${formatQuoteNumber(quote)}: ${describeHire(quote)}.`);
  return (
    <Notice
      tone="info"
      title="The accepted quotes have different hire"
      message={[...quoteLines, 'Only the rate above is invoiced. Edit it to charge for more than one.'].join('\n')}
    />
  );
}

export function HireSection({ job }: { job: RecordOf<'jobs'> }): ReactElement {
  const today = useToday();
  const invoices = useRecordsWhere('invoices', 'jobId', job.id);
  const listWarnings = useHireWarnings();
  const warnings = listWarnings(job);
  const [isEditing, setIsEditing] = useState(false);
  const overbilledInvoice = invoices.find((invoice) => coversUnchargeableWeek(invoice, job));
  const facts = [
    ['Hire start', job.hireStart ? formatDate(job.hireStart) : 'Not started'],
    ['Included', formatCount(job.includedWeeks, 'week')],
    ['Weekly rate', job.weeklyHireRate > 0 ? formatPence(job.weeklyHireRate) : 'Not set'],
    ['Off-hire date', job.offHireDate ? formatDate(job.offHireDate) : 'Not set'],
  ];

  return (
    <Section title="Hire" link={{ label: 'Edit', accessibilityLabel: 'Edit hire', onPress: () => setIsEditing(true) }}>
      <Card>
        <Columns>
          {facts.map(([label, value]) => (
            <View key={label}>
              <AppText variant="label">{label}</AppText>
              <AppText variant="strong">{value}</AppText>
            </View>
          ))}
        </Columns>
        {warnings.length === 0 && <AppText variant="small">{describeNextWeek(job, today)}</AppText>}
        {warnings.map((message) => (
          <HireWarningNotice key={message} job={job} message={message} isOnJob />
        ))}
        <DifferingQuotesNotice jobId={job.id} />
        {overbilledInvoice && (
          <Notice
            tone="warning"
            message={`${formatInvoiceReference(overbilledInvoice.number)} charges for weeks outside these dates. Delete it and invoice the weeks again.`}
          />
        )}
      </Card>
      {isEditing && <HireSheet job={job} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
