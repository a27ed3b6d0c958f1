import { EmptyState, IconButton, TabStrip, type Tab } from '@/components/common';
import { Screen } from '@/components/frame';
import { useIsOffice, useUser } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useStandingScaffolds } from '@/hooks/useScaffoldRows';
import { openSection, useAppNavigation } from '@/navigation/hooks';
import type { SectionRoute } from '@/navigation/types';
import { useRoute } from '@react-navigation/native';
import type { RecordOf } from '@soleboard/core/records/registry';
import { canInspect } from '@soleboard/core/records/staff/user';
import { createSearchMatcher } from '@soleboard/core/rules/search';
import { useState, type ReactElement } from 'react';
import { useStandingText } from '../../home/useStandingText';
import { InspectorPicker, NewScaffoldJobPicker, ScaffoldPicker } from '../common/pickers';
import { confirmBadWeather } from '../scaffold/scaffoldActions';
import { ReportList } from './ReportList';
import { ScaffoldList, type RowAction } from './ScaffoldList';
import { buildScaffoldSearchText } from './scaffoldSearch';

const emptyTexts = {
  due: {
    title: 'No inspections due',
    message: 'A scaffold is due seven days after its handover or last inspection, and after any alteration.',
  },
  standing: {
    title: 'No scaffolds standing',
    message: 'Add a scaffold to a job to tag it, hand it over and inspect it.',
  },
  unassigned: {
    title: 'Every scaffold has an inspector',
    message: 'A scaffold appears here when nobody is named to inspect its job.',
  },
  reports: { title: 'No reports yet', message: 'Signed inspection reports appear here. A closed job keeps its own.' },
};
type ListName = keyof typeof emptyTexts;

export function InspectionsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { params } = useRoute<SectionRoute>();
  const { isWide, isDesk } = useLayout();
  const user = useUser();
  const isOffice = useIsOffice();
  const rows = useStandingScaffolds();
  const standingText = useStandingText();
  const [query, setQuery] = useState('');
  const [picker, setPicker] = useState<'job' | 'scaffold' | null>(null);
  const [jobToAssign, setJobToAssign] = useState<RecordOf<'jobs'> | null>(null);

  const rowsInService = rows.filter(({ tag }) => tag.handedOverAt);
  const lists = {
    due: rows.filter(({ tag }) => tag.isDue),
    standing: rows,
    unassigned: rowsInService.filter(({ inspector }) => !inspector),
  };
  const showsUnassigned = isOffice && (lists.unassigned.length > 0 || params?.view === 'unassigned');
  const tabs: Tab<ListName>[] = [
    { value: 'due', label: 'Due', count: lists.due.length },
    ...(showsUnassigned
      ? [{ value: 'unassigned' as const, label: 'No inspector', count: lists.unassigned.length }]
      : []),
    { value: 'standing', label: 'Standing', count: rows.length },
    { value: 'reports', label: 'Reports' },
  ];
  const view = tabs.find(({ value }) => value === params?.view)?.value ?? 'due';

  const scanAction = { label: 'Scan tag', icon: 'qrcode-scan' as const, onPress: () => navigation.navigate('ScanTag') };
  const addAction =
    rows.length === 0
      ? { label: 'Add scaffold', icon: 'plus' as const, onPress: () => setPicker('job') }
      : canInspect(user) && { label: 'New inspection', icon: 'plus' as const, onPress: () => setPicker('scaffold') };
  const rowAction: RowAction | false =
    view === 'unassigned'
      ? { label: 'Assign', onPress: ({ job }) => setJobToAssign(job) }
      : canInspect(user) && {
          label: 'Inspect',
          onPress: ({ scaffold }) => navigation.navigate('InspectionForm', { scaffoldId: scaffold.id }),
        };

  const matchesQuery = createSearchMatcher(query);
  const empty = query ? (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="Nothing matches"
      message="Try another list, or search by site, scaffold or tag code."
    />
  ) : (
    <EmptyState
      icon="clipboard-check-outline"
      tone="good"
      {...emptyTexts[view]}
      action={view !== 'unassigned' && addAction}
    />
  );

  return (
    <Screen
      title="Inspections"
      subtitle={standingText}
      layout="fill"
      search={{
        label: 'Search scaffolds',
        placeholder: 'Site, scaffold or tag code',
        value: query,
        onChange: setQuery,
        add: addAction,
      }}
      headerRight={
        <>
          {!isDesk && <IconButton {...scanAction} />}
          {isWide && !isDesk && addAction && <IconButton {...addAction} />}
        </>
      }
      actions={isDesk ? [scanAction, addAction] : []}
      menu={[
        isOffice &&
          rowsInService.length > 0 && {
            label: 'Bad weather',
            hint: 'Make every standing scaffold due now',
            icon: 'weather-windy',
            onPress: () => confirmBadWeather(rows),
          },
      ]}
      top={
        <TabStrip
          tabs={tabs}
          value={view}
          onChange={(value) => openSection(navigation, 'Inspections', { view: value })}
          placement="page"
        />
      }
    >
      {view === 'reports' ? (
        <ReportList query={query} empty={empty} />
      ) : (
        <ScaffoldList
          rows={lists[view].filter(({ scaffold, job }) => matchesQuery(buildScaffoldSearchText(scaffold, job)))}
          action={rowAction}
          empty={empty}
        />
      )}
      {picker === 'job' && <NewScaffoldJobPicker onClose={() => setPicker(null)} />}
      {picker === 'scaffold' && <ScaffoldPicker rows={rows} onClose={() => setPicker(null)} />}
      {jobToAssign && <InspectorPicker job={jobToAssign} onClose={() => setJobToAssign(null)} />}
    </Screen>
  );
}
