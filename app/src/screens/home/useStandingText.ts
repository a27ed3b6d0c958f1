import { useRecordsWhere } from '@/hooks/useRecords';
import { formatCount } from '@soleboard/core/rules/text';

/** Counts the scaffolds that are not struck, as a phrase. */
export function useStandingText(): string {
  const standingCount = useRecordsWhere('scaffolds', 'struckAt', null).length;
  return standingCount === 0 ? 'No scaffolds standing' : `${formatCount(standingCount, 'scaffold')} standing`;
}
