import { MissingRecordScreen } from '@/components/frame';
import { useRecordsWhere } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { SAFETY_KINDS } from '@soleboard/core/records/safety/safetyDoc';
import { formatSafetyReference, isOpenDefect, type SafetyDoc } from '@soleboard/core/safety/safetyDoc';
import { sortBy } from 'lodash-es';
import { useMemo, useState, type ReactElement } from 'react';
import { kindStyles } from '../kindStyles';
import { SearchableListScreen } from '../SearchableListScreen';
import { NewDocSheet } from './NewDocSheet';
import { createSafetyDocColumns, getSiteName, SafetyDocRow } from './SafetyDocRow';

const columns = createSafetyDocColumns('Site', getSiteName);

function listSearchTerms(safetyDoc: SafetyDoc): string[] {
  const typedAnswers = Object.values(safetyDoc.data).filter(
    (answer) => typeof answer === 'string' && answer !== safetyDoc.data.rescuePlan,
  );
  return [getSiteName(safetyDoc), formatSafetyReference(safetyDoc), ...safetyDoc.signedBy, ...typedAnswers.map(String)];
}

export function SafetyListScreen({ route, navigation }: ScreenProps<'SafetyList'>): ReactElement {
  const { kind } = route.params;
  const safetyDocs = useRecordsWhere('safetyDocs', 'kind', kind);
  const items = useMemo(() => sortBy(safetyDocs, (safetyDoc) => !isOpenDefect(safetyDoc)), [safetyDocs]);
  const [isAdding, setIsAdding] = useState(false);
  if (!SAFETY_KINDS.includes(kind)) return <MissingRecordScreen label="list" />;
  const { listTitle, purpose, addLabel, icon, tone } = kindStyles[kind];
  return (
    <SearchableListScreen
      title={listTitle}
      searchPlaceholder="Site, name or words"
      listSearchTerms={listSearchTerms}
      add={{ label: addLabel, onPress: () => setIsAdding(true) }}
      emptyState={{
        icon,
        tone,
        title: 'No documents yet',
        message: `${purpose}. Fill one in and sign it on site, with or without signal.`,
      }}
      items={items}
      columns={columns}
      getKey={(safetyDoc) => safetyDoc.id}
      onPress={(safetyDoc) => navigation.navigate('SafetyDoc', { safetyDocId: safetyDoc.id })}
      renderRow={(safetyDoc) => <SafetyDocRow safetyDoc={safetyDoc} title={getSiteName(safetyDoc)} />}
    >
      {isAdding && <NewDocSheet kind={kind} onClose={() => setIsAdding(false)} />}
    </SearchableListScreen>
  );
}
