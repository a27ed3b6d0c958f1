import { ListRow, Notice, RowCard, Section } from '@/components/common';
import { Sheet } from '@/components/frame';
import { useIsOffice } from '@/hooks/useAccount';
import { useAppNavigation } from '@/navigation/hooks';
import { findIssuableRevision, isIssueOutdated } from '@soleboard/core/records/drawings/revisions';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { ChangedSinceIssueNotice } from '../ChangedSinceIssueNotice';

interface PdfSheetProps {
  drawing: RecordOf<'drawings'>;
  hasFailure: boolean;
  onClose(): void;
}

/** Offers the draft, the final while no check fails, and every final issued so far. */
export function PdfSheet({ drawing, hasFailure, onClose }: PdfSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const isOffice = useIsOffice();
  const issuableRevision = findIssuableRevision(drawing);
  const isOutdated = isIssueOutdated(drawing);
  const currentPdfKey = isOutdated ? null : drawing.pdfKey;
  const openPdf = (query?: Record<string, string>): void => {
    onClose();
    navigation.navigate('Document', { ...query, collection: 'drawings', id: drawing.id });
  };

  return (
    <Sheet title="A3 drawing" onClose={onClose}>
      {hasFailure && <Notice tone="danger" message="Only a draft can be made while a check fails." />}
      {isOutdated && <ChangedSinceIssueNotice drawing={drawing} />}
      {issuableRevision !== null && (
        <RowCard>
          {isOffice && !hasFailure && (
            <ListRow
              icon="file-check-outline"
              tone="good"
              title="Issue final PDF"
              subtitle={`Kept as Rev ${issuableRevision}. A later change starts the next revision.`}
              onPress={() => openPdf({ final: 'true', ...(isOutdated && { revision: issuableRevision }) })}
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
                icon={pdfKey === currentPdfKey ? 'file-check-outline' : 'history'}
                tone={pdfKey === currentPdfKey ? 'good' : 'neutral'}
                title={joinParts([`Rev ${revision}`, pdfKey === currentPdfKey ? 'Current' : 'Changed since'])}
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
