import { useSessionStore } from '@/stores/sessionStore';
import type { RecordOf } from '@soleboard/core/records/registry';
import { isOfficeRole } from '@soleboard/core/records/roles';
import { useRecord } from './useRecords';

export function useUser(): RecordOf<'users'> {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error('useUser was called outside the signed-in navigator');
  return user;
}

/** For a site role, the company's `officeFields` are absent. */
export function useCompany(): RecordOf<'companies'> {
  const company = useRecord('companies', useUser().companyId);
  if (!company) throw new Error('useCompany was called before the company record synced');
  return company;
}

export function useIsOffice(): boolean {
  return isOfficeRole(useUser().role);
}
