import { useDraftForm, type DraftForm } from '@/hooks/useDraftForm';
import { UserError } from '@/services/errors';
import type { TimesheetWrite } from '@/services/timesheetService';
import * as fields from '@soleboard/core/records/fields';
import { listJobIds } from '@soleboard/core/timesheets/hours';
import * as z from 'zod';
import type { WorkerWeek } from '../useTeamWeek';
import { formatCells, parseCellKey, parseCells, type CellTexts, type ParsedCells } from './gridCells';

/** Holds only what was typed, so cells left alone follow changes that arrive from other devices. */
const editsSchema = z.object({ cells: z.record(z.string(), z.string()), note: fields.longText.nullable() });

interface TimesheetForm extends ParsedCells {
  form: DraftForm<z.output<typeof editsSchema>>;
  texts: CellTexts;
  note: string;
  /** The grid's rows: booked jobs, then any others with a cell. */
  jobIds: (string | null)[];
  changeCells(texts: CellTexts): void;
  /** Throws a `UserError` if the hours are invalid. */
  buildWrite(): TimesheetWrite;
}

export function useTimesheetForm(week: WorkerWeek): TimesheetForm {
  const { worker, weekStart, timesheetId, timesheet, bookings } = week;
  const form = useDraftForm({
    schema: editsSchema,
    initialValues: { cells: {}, note: null },
    draftKey: `timesheet/${timesheetId}`,
  });
  const texts = { ...formatCells(week.entries), ...form.values.cells };
  const note = form.values.note ?? timesheet?.note ?? '';
  const parsedCells = parseCells(texts);

  return {
    ...parsedCells,
    form,
    texts,
    note,
    jobIds: listJobIds([...bookings, ...Object.keys(texts).map(parseCellKey)]),
    changeCells: (changes) => form.bindField('cells').onChange({ ...form.values.cells, ...changes }),
    buildWrite: () => {
      if (parsedCells.error) throw new UserError(parsedCells.error);
      return { id: timesheetId, input: { userId: worker.id, weekStart, days: parsedCells.entries, note } };
    },
  };
}
