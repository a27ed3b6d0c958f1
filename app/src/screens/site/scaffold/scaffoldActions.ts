import type { ScaffoldRow } from '@/hooks/useScaffoldRows';
import { createId } from '@/services/ids';
import { saveRecord } from '@/services/recordService';
import { askForText, askToConfirm, showToast } from '@/stores/overlayStore';
import type { AlterationKind } from '@soleboard/core/records/site/alteration';
import { formatCount } from '@soleboard/core/rules/text';
import { getWarningTime } from '../common/eventTime';

export async function recordAlteration(
  { scaffold, tag }: ScaffoldRow,
  kind: AlterationKind,
  note: string,
): Promise<void> {
  const values = { scaffoldId: scaffold.id, kind, note, date: getWarningTime(tag) };
  await saveRecord('alterations', createId(), values, { jobId: scaffold.jobId });
}

export async function confirmTakeOutOfUse(row: ScaffoldRow): Promise<void> {
  const note = await askForText({
    title: 'Take this scaffold out of use?',
    message: 'Its tag will show DO NOT USE until it passes an inspection. Block the access and put up signs too.',
    inputLabel: 'What is wrong?',
    confirmLabel: 'Take out of use',
    isDestructive: true,
  });
  if (note !== null) await recordAlteration(row, 'unsafe', note);
}

export async function confirmStrike({ scaffold }: ScaffoldRow): Promise<void> {
  const isConfirmed = await askToConfirm({
    title: 'Has this scaffold been struck?',
    message: 'Its inspections stop. If it is the last one on the job, the hire ends today.',
    confirmLabel: 'Mark as struck',
  });
  if (isConfirmed) {
    await saveRecord('scaffolds', scaffold.id, { struckAt: new Date().toISOString() }, { status: 'struck' });
  }
}

/** `rows` includes scaffolds that show as not handed over, because a handover may still be queued on another device. */
export async function confirmBadWeather(rows: readonly ScaffoldRow[]): Promise<void> {
  const scaffoldCount = formatCount(rows.filter(({ tag }) => tag.handedOverAt).length, 'scaffold');
  const isConfirmed = await askToConfirm({
    title: `Make ${scaffoldCount} due now?`,
    message: 'Each tag will tell people to keep off until that scaffold has been inspected. This cannot be undone.',
    confirmLabel: 'Make all due',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await Promise.all(rows.map((row) => recordAlteration(row, 'weather', '')));
  showToast(`${scaffoldCount} now due`);
}
