import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { buildRegisterRows, type RegisterRow } from '@soleboard/core/safety/equipmentState';
import type { RegisterKind } from '@soleboard/core/safety/equipmentTypes';
import { useMemo } from 'react';

export function useRegisterRows(register: RegisterKind): RegisterRow[] {
  const items = useRecords('equipmentItems');
  const safetyDocs = useRecords('safetyDocs');
  const users = useRecords('users');
  const today = useToday();
  return useMemo(
    () => buildRegisterRows(register, { items, safetyDocs, users }, today),
    [register, items, safetyDocs, users, today],
  );
}
