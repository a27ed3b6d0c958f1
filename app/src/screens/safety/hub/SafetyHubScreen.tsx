import { IconButton, ListRow, PanelColumns, RowCard, Section } from '@/components/common';
import { Screen } from '@/components/frame';
import { useRecordIndex } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { colors } from '@/theme';
import type { SafetyKind } from '@soleboard/core/records/safety/safetyDoc';
import { groupThousands } from '@soleboard/core/rules/money';
import type { RegisterKind } from '@soleboard/core/safety/equipmentTypes';
import { useState, type ReactElement } from 'react';
import { kindStyles } from '../kindStyles';
import { NewDocSheet } from './NewDocSheet';
import { TodayPanel } from './TodayPanel';
import { useSafetyAlerts } from './useSafetyAlerts';
import { useTodaysBookings } from './useTodaysBookings';

export function SafetyHubScreen(): ReactElement {
  const navigation = useAppNavigation();
  const bookings = useTodaysBookings();
  const alerts = useSafetyAlerts();
  const docsByKind = useRecordIndex('safetyDocs', 'kind');
  const [newKind, setNewKind] = useState<SafetyKind | null>(null);

  const renderKind = (kind: SafetyKind): ReactElement => {
    const { listTitle, purpose, addLabel, icon, tone } = kindStyles[kind];
    const count = docsByKind.get(kind)?.length;
    return (
      <ListRow
        title={count ? `${listTitle} · ${groupThousands(count)}` : listTitle}
        subtitle={purpose}
        icon={icon}
        tone={tone}
        onPress={() => navigation.navigate('SafetyList', { kind })}
        action={
          <IconButton icon="plus-circle" label={addLabel} color={colors.brand} onPress={() => setNewKind(kind)} />
        }
      />
    );
  };

  const renderRegister = (register: RegisterKind): ReactElement => {
    const { listTitle, purpose, icon, tone } = kindStyles[register];
    return (
      <ListRow
        title={listTitle}
        subtitle={purpose}
        icon={icon}
        tone={tone}
        onPress={() => navigation.navigate('EquipmentRegister', { register })}
      />
    );
  };

  return (
    <Screen title="Safety" subtitle="Briefings, reports and registers">
      {bookings.length + alerts.length > 0 && (
        <PanelColumns>
          {bookings.length > 0 && <TodayPanel bookings={bookings} />}
          {alerts.length > 0 && (
            <Section title="Needs attention">
              <RowCard>
                {alerts.map((alert, index) => (
                  <ListRow key={index} {...alert} isBrief />
                ))}
              </RowCard>
            </Section>
          )}
        </PanelColumns>
      )}
      <PanelColumns>
        <Section title="Before work">
          <RowCard>
            {renderKind('rams')}
            {renderKind('safeStart')}
            {renderKind('powra')}
            {renderKind('toolbox')}
          </RowCard>
        </Section>
        <Section title="When something goes wrong">
          <RowCard>
            {renderKind('accident')}
            {renderKind('nearMiss')}
            {renderKind('defect')}
            <ListRow
              title="Rescue plan"
              subtitle="What to do after a fall"
              icon="lifebuoy"
              tone="brand"
              onPress={() => navigation.navigate('RescuePlan')}
            />
          </RowCard>
        </Section>
        <Section title="Registers">
          <RowCard>
            {renderRegister('loler')}
            {renderRegister('harness')}
            <ListRow
              title="Training matrix"
              subtitle="Cards, courses and expiry dates"
              icon="card-account-details-outline"
              tone="info"
              onPress={() => navigation.navigate('TrainingMatrix')}
            />
          </RowCard>
        </Section>
      </PanelColumns>
      {newKind && <NewDocSheet kind={newKind} onClose={() => setNewKind(null)} />}
    </Screen>
  );
}
