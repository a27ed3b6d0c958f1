import { ListRow, Notice, RowCard, Section } from '@/components/common';
import { Sheet } from '@/components/frame';
import { useIsOffice } from '@/hooks/useAccount';
import { useAppNavigation } from '@/navigation/hooks';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';

interface PdfSheetProps {
  drawing: RecordOf<'drawings'>;
  hasFailure: boolean;
  onClose(): void;
}

/** Offers the draft, the final while no check fails, and every final issued so far. */
export function PdfSheet({ drawing, hasFailure, onClose }: PdfSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const isOffice = useIsOffice();
  const openPdf = (query?: Record<string, string>): void => {
    onClose();
    navigation.navigate('Document', { ...query, collection: 'drawings', id: drawing.id });
  };

  return (
    <Sheet title="A3 drawing" onClose={onClose}>
      {hasFailure && <Notice tone="danger" message="Only a draft can be made while a check fails." />}
      {drawing.pdfKey === null && (
        <RowCard>
          {isOffice && !hasFailure && (
            <ListRow
              icon="file-check-outline"
              tone="good"
              title="Issue final PDF"
              subtitle={`Kept as Rev ${drawing.revision}. A later change starts the next revision.`}
              onPress={() => openPdf({ final: 'true' })}
            />
          )}
          <ListRow
            icon="file-outline"
            title="Draft PDF"
            subtitle="Marked DRAFT on every page"
            onPress={() => openPdf()}
          />
        </RowCard>
      )}
      {drawing.finals.length > 0 && (
        <Section title="Issued">
          <RowCard>
            {[...drawing.finals].reverse().map(({ revision, pdfKey, issuedAt, issuedByName }) => (
              <ListRow
                key={revision}
                icon={pdfKey === drawing.pdfKey ? 'file-check-outline' : 'history'}
                tone={pdfKey === drawing.pdfKey ? 'good' : 'neutral'}
                title={joinParts([`Rev ${revision}`, pdfKey === drawing.pdfKey ? 'Current' : 'Changed since'])}
                subtitle={joinParts([formatInstant(issuedAt), issuedByName])}
                onPress={() => openPdf({ revision })}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </Sheet>
  );
}
