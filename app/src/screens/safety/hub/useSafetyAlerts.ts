import type { ListRow } from '@/components/common';
import { useCompany, useIsOffice, useUser } from '@/hooks/useAccount';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/hooks';
import { formatCount } from '@soleboard/core/rules/text';
import { equipmentStatuses, isUnusable } from '@soleboard/core/safety/equipmentState';
import { formatEquipmentName, type RegisterKind } from '@soleboard/core/safety/equipmentTypes';
import { getOutcome, getSummary, isAwaitingRiddor, isOpenDefect } from '@soleboard/core/safety/safetyDoc';
import { listFlaggedCards } from '@soleboard/core/safety/training';
import { compact } from 'lodash-es';
import { useMemo, type ComponentProps } from 'react';
import { useRegisterRows } from '../equipment/useRegisterRows';
import { kindStyles } from '../kindStyles';
import { useTrainingMatrix } from '../training/useTrainingMatrix';

type SafetyAlert = ComponentProps<typeof ListRow>;

const MAX_NAMED_COUNT = 2;

function summarizeNames(names: readonly string[]): string {
  const otherCount = names.length - MAX_NAMED_COUNT;
  return `${names.slice(0, MAX_NAMED_COUNT).join(', ')}${otherCount > 0 ? ` and ${otherCount} more` : ''}`;
}

function useRegisterAlert(register: RegisterKind): SafetyAlert | null {
  const navigation = useAppNavigation();
  const rows = useRegisterRows(register).filter(({ status }) => isUnusable(status));
  if (rows.length === 0) return null;
  return {
    title: `${formatCount(rows.length, register === 'loler' ? 'lifting item' : 'fall-arrest item')} not to be used`,
    subtitle: summarizeNames(
      rows.map(({ item, status }) => `${formatEquipmentName(item)} ${equipmentStatuses[status].label.toLowerCase()}`),
    ),
    icon: kindStyles[register].icon,
    tone: 'danger',
    onPress: () => navigation.navigate('EquipmentRegister', { register }),
  };
}

/** Lists what needs someone's attention, most serious first. */
export function useSafetyAlerts(): SafetyAlert[] {
  const navigation = useAppNavigation();
  const user = useUser();
  const isOffice = useIsOffice();
  const { rescuePlan } = useCompany();
  const safetyDocs = useRecords('safetyDocs');
  const incidents = useMemo(() => safetyDocs.filter(isAwaitingRiddor), [safetyDocs]);
  const openDefects = useMemo(() => safetyDocs.filter(isOpenDefect), [safetyDocs]);
  const flaggedCards = listFlaggedCards(useTrainingMatrix(), useToday()).filter(
    (card) => isOffice || card.userId === user.id,
  );

  const alerts: (SafetyAlert | false | null)[] = [
    ...incidents.map((incident): SafetyAlert => ({
      title: getOutcome(incident)?.title ?? '',
      subtitle: getSummary(incident),
      icon: kindStyles[incident.kind].icon,
      tone: 'danger',
      onPress: () => navigation.navigate('SafetyDoc', { safetyDocId: incident.id }),
    })),
    useRegisterAlert('harness'),
    useRegisterAlert('loler'),
    openDefects.length > 0 && {
      title: formatCount(openDefects.length, 'open defect'),
      subtitle: getSummary(openDefects[0]),
      icon: kindStyles.defect.icon,
      tone: 'warning',
      onPress: () => navigation.navigate('SafetyList', { kind: 'defect' }),
    },
    flaggedCards.length > 0 && {
      title: `${formatCount(flaggedCards.length, 'card')} expired or expiring`,
      subtitle: summarizeNames(flaggedCards.map((card) => `${card.name} (${card.course})`)),
      icon: 'card-account-details-outline',
      tone: 'warning',
      onPress: () => navigation.navigate('TrainingMatrix'),
    },
    user.role === 'owner' &&
      !rescuePlan.trim() && {
        title: 'Add your rescue plan',
        subtitle: 'A RAMS cannot be signed without it',
        icon: 'lifebuoy',
        tone: 'warning',
        onPress: () => navigation.navigate('RescuePlan'),
      },
  ];
  return compact(alerts);
}
