import { useCompany } from '@/hooks/useAccount';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { RecordOf } from '@soleboard/core/records/registry';

/** Returns the formatted weight once known. The scaffold engine is imported on demand, to keep it out of Home's bundle. */
export function useLoadWeight(drawings: readonly RecordOf<'drawings'>[]): string | null {
  const company = useCompany();
  const key = [company, ...drawings].map(({ id, updatedAt }) => `${id} ${updatedAt}`).join();
  return (
    useAsyncValue(key, async () => (await import('./loadWeight')).formatLoadWeight(drawings, company.partOverrides))
      .value ?? null
  );
}
