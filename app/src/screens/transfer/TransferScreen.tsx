import { AppText, Button, Card, Fill, IconTile, Inline, ListRow, Notice, RowCard, Section } from '@/components/common';
import { Screen } from '@/components/frame';
import { getDevice } from '@/device/current';
import { useUser } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/types';
import { fetchExportUrl } from '@/services/transferService';
import { useState, type ReactElement } from 'react';

function ExportCard(): ReactElement {
  const { share } = getDevice();
  const [exportUrl, setExportUrl] = useState<string | null>(null);

  const startDownload = async (): Promise<void> => {
    const url = await fetchExportUrl();
    setExportUrl(url);
    await share.openUrl(url);
  };

  return (
    <Card>
      <Inline gap="md">
        <IconTile name="folder-zip-outline" tone="hire" />
        <Fill>
          <AppText variant="strong">All your records and files, in one zip</AppText>
          <AppText variant="small">Spreadsheets of every record, with signed PDFs and photos filed by job</AppText>
        </Fill>
      </Inline>
      <AppText>
        It holds clients’ details, prices and accident reports, so keep it somewhere safe. It can be large: use Wi-Fi.
      </AppText>
      <Inline>
        <Button label="Download everything" icon="download-outline" onPress={startDownload} />
      </Inline>
      {/* A browser may block a window that opens after a network request. */}
      {exportUrl !== null && (
        <Notice tone="good" title="Your download is ready" message="If it did not start, open it within ten minutes.">
          <Button variant="secondary" label="Open the download" onPress={() => share.openUrl(exportUrl)} />
        </Notice>
      )}
    </Card>
  );
}

export function TransferScreen({ navigation }: ScreenProps<'Transfer'>): ReactElement {
  const isOwner = useUser().role === 'owner';
  return (
    <Screen title="Import and export" layout="form">
      <Section title="Moving in">
        <RowCard>
          <ListRow
            title="Import clients"
            subtitle="From Excel, Xero, QuickBooks, Google or Outlook"
            icon="account-multiple-outline"
            tone="info"
            onPress={() => navigation.navigate('Import', { collection: 'clients' })}
          />
          {isOwner && (
            <ListRow
              title="Import prices"
              subtitle="From Excel, Xero or QuickBooks"
              icon="currency-gbp"
              tone="good"
              onPress={() => navigation.navigate('Import', { collection: 'prices' })}
            />
          )}
        </RowCard>
      </Section>
      {isOwner ? (
        <Section title="Taking a copy">
          <ExportCard />
        </Section>
      ) : (
        <AppText variant="small">Only an owner can import prices or download the company’s records.</AppText>
      )}
    </Screen>
  );
}
