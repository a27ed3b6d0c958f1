import { AppText, Card, EmptyState, ListRow, RowCard, Section } from '@/components/common';
import { getDevice } from '@/device/current';
import { buildCsv, createCsvFile } from '@soleboard/core/rules/csv';
import { groupThousands } from '@soleboard/core/rules/money';
import { MAX_IMPORT_MEGABYTES } from '@soleboard/core/transfer/csvTable';
import type { ImportCollection } from '@soleboard/core/transfer/importer';
import { importers } from '@soleboard/core/transfer/importers';
import type { ReactElement } from 'react';

const guides: Record<
  ImportCollection,
  { sources: string; duplicates: string; columns: { headings: string[]; hint: string }[] }
> = {
  clients: {
    sources: 'Export your contacts from Xero, QuickBooks, Google or Outlook, or use your own spreadsheet.',
    duplicates: 'Clients you already have are skipped, so it is safe to import a file again.',
    columns: [
      { headings: ['Name'], hint: 'The only one you must have. Company, or First name and Last name, also work.' },
      { headings: ['Phone', 'E-mail', 'Address', 'Postcode'], hint: 'The address can be in one column or several.' },
      { headings: ['Type'], hint: 'Private or Business. Without it, anyone who is not a company is private.' },
    ],
  },
  prices: {
    sources: 'Export your items from Xero or QuickBooks, or use your own price list.',
    duplicates: 'A rate with the same name and unit takes the new price, so nothing is added twice.',
    columns: [
      { headings: ['Name', 'Price'], hint: 'You must have both. Prices are in pounds, before VAT.' },
      { headings: ['Unit'], hint: 'Each, m², m³, metre per lift, hour or week. A blank means each.' },
      { headings: ['Layher price'], hint: 'Only if you charge differently for Layher.' },
    ],
  },
};

export function ImportGuide({
  collection,
  onChooseFile,
}: {
  collection: ImportCollection;
  onChooseFile(): Promise<void>;
}): ReactElement {
  const { sources, duplicates, columns } = guides[collection];
  const saveTemplate = (): Promise<void> =>
    getDevice().share.saveFile(
      createCsvFile(
        `Soleboard-${collection}.csv`,
        buildCsv(
          columns.flatMap(({ headings }) => headings),
          [],
        ),
      ),
    );
  return (
    <>
      <Card>
        <EmptyState
          icon="file-delimited-outline"
          title="Choose a CSV file"
          message={`${sources} In Excel, save it as “CSV UTF-8”. You check every row before it goes in.`}
          action={{ label: 'Choose file', icon: 'file-upload-outline', onPress: onChooseFile }}
        />
      </Card>
      <Section title="Columns" link={{ label: 'Get a blank file', onPress: saveTemplate }}>
        <RowCard>
          {columns.map(({ headings, hint }) => (
            <ListRow key={headings[0]} title={headings.join(', ')} subtitle={hint} />
          ))}
        </RowCard>
      </Section>
      <AppText variant="small">{`Up to ${groupThousands(importers[collection].maxRowCount)} rows and ${MAX_IMPORT_MEGABYTES} MB a file. ${duplicates}`}</AppText>
    </>
  );
}
