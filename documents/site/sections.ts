import { tones } from '@soleboard/core/brand/tokens';
import type { ChecklistItem } from '@soleboard/core/records/site/checklistItem';
import { formatItemOutcome } from '@soleboard/core/site/reportFacts';
import { isOpenDefect } from '@soleboard/core/site/reports';
import { chunk } from 'lodash-es';
import type { Column, Content } from 'pdfmake/interfaces';
import { buildHeading, buildPhotoGrid, buildSection } from '../parts/blocks';
import { breakLongWords } from '../parts/longWords';
import { ruledLayout } from '../parts/tables';

/** Prints the items in two columns. Returns nothing for an empty checklist. */
export function buildChecklistSection(items: readonly ChecklistItem[]): Content[] {
  if (items.length === 0) return [];
  const columns = chunk(items, Math.ceil(items.length / 2)).map((columnItems): Column => ({
    layout: { ...ruledLayout, paddingTop: () => 2.5, paddingBottom: () => 1.5 },
    table: {
      widths: ['*', 'auto'],
      body: columnItems.map((item) => [
        breakLongWords(item.label),
        {
          text: formatItemOutcome(item),
          bold: true,
          alignment: 'right',
          color: tones[isOpenDefect(item) ? 'danger' : 'good'].color,
        },
      ]),
    },
  }));
  return [buildHeading('Checklist'), { columns, columnGap: 20 }];
}

export function buildPhotoSection(photos: readonly { key: string; caption?: string }[]): Content[] {
  return buildSection('Photos', buildPhotoGrid(photos));
}
