import { PanelColumns, Section, Stack } from '@/components/common';
import { MissingRecordScreen, Screen, type MenuItems, type ScreenAction } from '@/components/frame';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { getDevice } from '@/device/current';
import { useUser } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useRecordsWhere } from '@/hooks/useRecords';
import { useScaffoldRow } from '@/hooks/useScaffoldRows';
import { useGoBack } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { saveRecord } from '@/services/recordService';
import { HANDOVER_ROLES } from '@soleboard/core/records/site/handover';
import { canInspect } from '@soleboard/core/records/staff/user';
import { buildTagUrl } from '@soleboard/core/site/tagCode';
import { joinParts } from '@soleboard/core/rules/text';
import { useState, type ReactElement } from 'react';
import { JobArchiveNotice } from '../../jobs/JobArchiveNotice';
import { InspectionFindings } from '../inspection/InspectionFindings';
import { AlterationSheet } from './AlterationSheet';
import { confirmStrike, confirmTakeOutOfUse } from './scaffoldActions';
import { ScaffoldDetails } from './ScaffoldDetails';
import { ScaffoldHistory } from './ScaffoldHistory';
import { SyncAgeNotice, TagBanner } from './TagBanner';

/** What a scan opens: the tag's state, the latest report, and everything that can be done to the scaffold. */
export function ScaffoldScreen({ route, navigation }: ScreenProps<'Scaffold'>): ReactElement {
  const { scaffoldId } = route.params;
  const row = useScaffoldRow(scaffoldId);
  const user = useUser();
  const { isWide } = useLayout();
  const goBack = useGoBack();
  const handovers = useRecordsWhere('handovers', 'scaffoldId', scaffoldId);
  const inspections = useRecordsWhere('inspections', 'scaffoldId', scaffoldId);
  const [isRecordingAlteration, setIsRecordingAlteration] = useState(false);
  if (!row) return <MissingRecordScreen label="scaffold" />;

  const { scaffold, job, tag } = row;
  const { serverUrl, share } = getDevice();
  const { latestInspection } = tag;
  const isStanding = tag.state !== 'struck';
  const isInService = isStanding && tag.handedOverAt !== null;
  const canHandOver = HANDOVER_ROLES.includes(user.role);
  const openHandoverForm = (): void => navigation.navigate('HandoverForm', { scaffoldId });

  const actions: ScreenAction[] = [
    isInService && {
      label: 'Alteration',
      accessibilityLabel: 'Record an alteration',
      icon: 'wrench-outline',
      variant: 'secondary',
      onPress: () => setIsRecordingAlteration(true),
    },
    isStanding &&
      canInspect(user) && {
        label: 'Inspect now',
        icon: 'clipboard-check-outline',
        onPress: () => navigation.navigate('InspectionForm', { scaffoldId }),
      },
    isStanding &&
      !isInService &&
      canHandOver && { label: 'Hand over', icon: 'handshake-outline', onPress: openHandoverForm },
  ];
  const menu: MenuItems = [
    {
      label: 'Edit scaffold',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('ScaffoldForm', { jobId: job.id, scaffoldId }),
    },
    {
      label: 'Open the public page',
      hint: 'What anyone who scans the tag sees',
      icon: 'open-in-new',
      onPress: () => share.openUrl(buildTagUrl(serverUrl, scaffold.tagCode)),
    },
    isInService &&
      canHandOver && {
        label: 'New handover certificate',
        hint: 'After an alteration or a change of loading',
        icon: 'handshake-outline',
        onPress: openHandoverForm,
      },
    isStanding && { label: 'Strike scaffold', icon: 'archive-outline', onPress: () => confirmStrike(row) },
    // A closed job's inspections may not be on the device, so its tag could not be derived.
    !isStanding &&
      job.status !== 'closed' && {
        label: 'Undo strike',
        icon: 'undo',
        onPress: () => saveRecord('scaffolds', scaffoldId, { struckAt: null }),
      },
    isInService &&
      tag.state !== 'unsafe' && {
        label: 'Take out of use',
        icon: 'cancel',
        isDestructive: true,
        onPress: () => confirmTakeOutOfUse(row),
      },
    handovers.length + inspections.length === 0 &&
      buildDeleteItem('scaffolds', scaffoldId, goBack, 'Any tag printed for it will stop working.'),
  ];
  const details = <ScaffoldDetails row={row} />;
  const history = <ScaffoldHistory scaffoldId={scaffoldId} />;

  return (
    <Screen
      title={scaffold.description}
      subtitle={joinParts([job.siteAddress, scaffold.tagCode])}
      actions={actions}
      menu={menu}
    >
      <TagBanner tag={tag} />
      <SyncAgeNotice />
      {job.status === 'closed' && !isStanding && <JobArchiveNotice job={job} />}
      <PanelColumns>
        <Stack gap="xl">
          {latestInspection && (
            <Section
              title="Latest inspection"
              link={{
                label: 'Full report',
                onPress: () => navigation.navigate('Inspection', { inspectionId: latestInspection.id }),
              }}
            >
              <InspectionFindings inspection={latestInspection} />
            </Section>
          )}
          {isWide ? history : details}
        </Stack>
        {isWide ? details : history}
      </PanelColumns>
      {isRecordingAlteration && <AlterationSheet row={row} onClose={() => setIsRecordingAlteration(false)} />}
    </Screen>
  );
}
