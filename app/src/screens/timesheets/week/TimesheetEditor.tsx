import { AppText, Icon, ListRow, Notice } from '@/components/common';
import { DraftNotice, PickerSheet, TextField } from '@/components/fields';
import { Screen } from '@/components/frame';
import { useJobOptions } from '@/components/jobs/JobPicker';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { useToday } from '@/hooks/useToday';
import { openSection, useAppNavigation } from '@/navigation/hooks';
import { UserError } from '@/services/errors';
import { saveRecord } from '@/services/recordService';
import { collectJobNames, type TimesheetWrite } from '@/services/timesheetService';
import { showToast } from '@/stores/overlayStore';
import { colors, tones } from '@/theme';
import { formatDate } from '@soleboard/core/rules/calendar';
import { formatCount } from '@soleboard/core/rules/text';
import {
  countDaysWorked,
  getJobName,
  NO_JOB_LABEL,
  STANDARD_DAY_HOURS,
  suggestEntries,
} from '@soleboard/core/timesheets/hours';
import { useState, type ReactElement } from 'react';
import { SignOffSheet } from '../SignOffSheet';
import { useCanSignOff, type WorkerWeek } from '../useTeamWeek';
import { formatCells, getCellKey, type CellAddress } from './gridCells';
import { HoursGrid } from './HoursGrid';
import { HoursInput } from './HoursInput';
import { useTimesheetForm } from './useTimesheetForm';
import { VoidedVersions, WeekHeading } from './WeekParts';

function AddJobSheet(props: { onSelect(jobId: string | null): void; onClose(): void }): ReactElement {
  const options = [{ value: null, label: NO_JOB_LABEL, hint: 'Time that belongs to no job' }, ...useJobOptions()];
  return <PickerSheet<string | null> title="Which job?" options={options} {...props} />;
}

export function TimesheetEditor({ week }: { week: WorkerWeek }): ReactElement {
  const { weekStart, timesheetId, timesheet, voidedTimesheets, bookings } = week;
  const navigation = useAppNavigation();
  const canSignOff = useCanSignOff();
  const { form, texts, note, entries, invalidKeys, error, jobIds, changeCells, buildWrite } = useTimesheetForm(week);
  const [isAddingJob, setIsAddingJob] = useState(false);
  const [writeToSign, setWriteToSign] = useState<TimesheetWrite | null>(null);
  const suggestions = suggestEntries(bookings, entries, useToday());
  const jobNames = { ...voidedTimesheets[0]?.jobNames, ...collectJobNames(timesheetId, jobIds) };
  const bookedKeys = bookings.map(getCellKey);

  const closeEditor = (): void => {
    form.discardDraft();
    openSection(navigation, 'Timesheets', { date: weekStart });
  };
  const saveHours = async (): Promise<void> => {
    await saveRecord('timesheets', timesheetId, buildWrite().input);
    closeEditor();
    showToast('Hours saved');
  };
  const saveAndOpenPdf = async (): Promise<void> => {
    await saveRecord('timesheets', timesheetId, buildWrite().input);
    form.discardDraft();
    navigation.navigate('Document', { collection: 'timesheets', id: timesheetId });
  };
  const startSignOff = (): void => {
    const write = buildWrite();
    if (entries.length === 0) throw new UserError('Enter the hours before signing off.');
    setWriteToSign(write);
  };
  const addJobRow = (jobId: string | null): void => {
    if (!jobIds.includes(jobId)) changeCells({ [getCellKey({ jobId, date: weekStart })]: '' });
  };
  const renderInput = (address: CellAddress): ReactElement => {
    const key = getCellKey(address);
    return (
      <HoursInput
        label={`${formatDate(address.date, 'dddd')} hours, ${getJobName(jobNames, address.jobId)}`}
        value={texts[key] ?? ''}
        onChange={(text) => changeCells({ [key]: text })}
        isBooked={bookedKeys.includes(key)}
        isInvalid={invalidKeys.includes(key)}
      />
    );
  };

  return (
    <Screen
      title="Timesheet"
      onSubmit={saveHours}
      menu={[
        entries.length > 0 && { label: 'Save and view PDF', icon: 'file-pdf-box', onPress: saveAndOpenPdf },
        timesheet && buildDeleteItem('timesheets', timesheetId, closeEditor),
      ]}
      actions={[
        canSignOff && { label: 'Sign off', icon: 'draw-pen', onPress: startSignOff },
        { label: 'Save hours', onPress: saveHours },
      ]}
    >
      <WeekHeading week={week} />
      <DraftNotice form={form} />
      <HoursGrid weekStart={weekStart} entries={entries} jobIds={jobIds} jobNames={jobNames} renderInput={renderInput}>
        {suggestions.length > 0 && (
          <ListRow
            title="Fill from bookings"
            subtitle={`${formatCount(countDaysWorked(suggestions), 'booked day')}, at ${STANDARD_DAY_HOURS} hours a day`}
            leading={<Icon name="calendar-check-outline" color={tones.info.color} />}
            trailing={false}
            onPress={() => changeCells(formatCells(suggestions))}
          />
        )}
        <ListRow
          title="Add a job"
          leading={<Icon name="plus" color={colors.brand} />}
          trailing={false}
          onPress={() => setIsAddingJob(true)}
        />
      </HoursGrid>
      {error ? (
        <Notice tone="danger" message={error} />
      ) : (
        <AppText variant="small">Type 7½ hours as 7.5. Booked days are shaded.</AppText>
      )}
      <TextField
        label="Note"
        placeholder="Overtime, rained off, holiday"
        lineCount={2}
        {...form.bindField('note')}
        value={note}
      />
      <VoidedVersions
        timesheets={voidedTimesheets}
        onCopy={entries.length === 0 ? () => changeCells(formatCells(voidedTimesheets[0].days)) : undefined}
      />
      {isAddingJob && <AddJobSheet onSelect={addJobRow} onClose={() => setIsAddingJob(false)} />}
      {writeToSign && (
        <SignOffSheet writes={[writeToSign]} onSigned={form.discardDraft} onClose={() => setWriteToSign(null)} />
      )}
    </Screen>
  );
}
