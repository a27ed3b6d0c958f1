import { ListRow, RowCard } from '@/components/common';
import { PickerSheet } from '@/components/fields';
import { useRecordsWhere } from '@/hooks/useRecords';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import { formatSafetyReference, isStanding } from '@soleboard/core/safety/safetyDoc';
import { useState, type ReactElement } from 'react';

/** Offers the signed RAMS on this device as starting points. It renders nothing if there are none. */
export function TemplateRow({
  value,
  onChange,
}: {
  value: string | undefined;
  onChange(templateId: string): void;
}): ReactElement | null {
  const [isChoosing, setIsChoosing] = useState(false);
  const options = useRecordsWhere('safetyDocs', 'kind', 'rams')
    .filter(isStanding)
    .map((rams) => ({
      value: rams.id,
      label: rams.parties?.job?.siteAddress ?? 'Signed on this device',
      hint: joinParts([formatSafetyReference(rams), formatInstant(rams.createdAt, 'D MMM YYYY')]),
    }));
  const selected = options.find((option) => option.value === value);
  if (options.length === 0) return null;
  return (
    <>
      <RowCard>
        <ListRow
          icon="content-copy"
          title={selected ? `Started from ${selected.label}` : 'Start from an earlier RAMS'}
          subtitle={selected ? selected.hint : 'Reuse its hazards and method'}
          onPress={() => setIsChoosing(true)}
        />
      </RowCard>
      {isChoosing && (
        <PickerSheet
          title="Start from"
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
