import { AppText, Card, EmptyState, ListRow, PanelColumns, RowCard, Section } from '@/components/common';
import { DraftNotice, TextField } from '@/components/fields';
import { Screen } from '@/components/frame';
import { useCompany, useUser } from '@/hooks/useAccount';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useGoBack } from '@/navigation/hooks';
import { saveRecord } from '@/services/recordService';
import { showToast } from '@/stores/overlayStore';
import { companyDefinition } from '@soleboard/core/records/company/company';
import type { ComponentProps, ReactElement } from 'react';

const rescuePlanSchema = companyDefinition.input.pick({ rescuePlan: true });

const topics: ComponentProps<typeof ListRow>[] = [
  { title: 'Raising the alarm', subtitle: 'Who takes charge, and who rings 999', icon: 'phone-outline' },
  {
    title: 'Trained rescuers',
    subtitle: 'The plan cannot rest on the emergency services alone',
    icon: 'account-multiple-outline',
  },
  {
    title: 'Equipment and anchors',
    subtitle: 'What the kit is, where it is kept and what it clips to',
    icon: 'carabiner',
  },
  { title: 'Reaching the casualty', subtitle: 'Self-rescue, assisted rescue and bringing them down', icon: 'lifebuoy' },
  {
    title: 'First aid and the ambulance',
    subtitle: 'Care after hanging in a harness, and the way in',
    icon: 'medical-bag',
  },
];

function RescuePlanEditor(): ReactElement {
  const { id, rescuePlan } = useCompany();
  const goBack = useGoBack();
  const form = useDraftForm({ schema: rescuePlanSchema, initialValues: { rescuePlan }, draftKey: 'rescuePlan' });
  const savePlan = form.createSubmit(async (values) => {
    await saveRecord('companies', id, values);
    goBack();
    showToast('Rescue plan saved');
  });
  return (
    <Screen title="Rescue plan" actions={[{ label: 'Save plan', onPress: savePlan }]}>
      <DraftNotice form={form} />
      <PanelColumns>
        <Section
          title="Your plan"
          hint="It goes into every RAMS exactly as typed. A signed RAMS keeps the plan it was signed with."
        >
          <TextField
            label="Rescue plan"
            hidesLabel
            lineCount={22}
            placeholder="Type or paste your company’s rescue plan"
            {...form.bindField('rescuePlan')}
          />
        </Section>
        <Section title="What it should cover" hint="Planning for rescue is a legal duty for all work at height.">
          <RowCard>
            {topics.map((topic) => (
              <ListRow key={topic.title} {...topic} />
            ))}
          </RowCard>
        </Section>
      </PanelColumns>
    </Screen>
  );
}

/** Only the owner edits the plan. Everyone can read it, since the gang carries it out. */
export function RescuePlanScreen(): ReactElement {
  const { role } = useUser();
  const { rescuePlan } = useCompany();
  if (role === 'owner') return <RescuePlanEditor />;
  return (
    <Screen title="Rescue plan" layout="form">
      {rescuePlan.trim() ? (
        <Card>
          <AppText selectable>{rescuePlan}</AppText>
        </Card>
      ) : (
        <EmptyState
          icon="lifebuoy"
          tone="warning"
          title="No rescue plan yet"
          message="Ask the owner to add it in Settings."
        />
      )}
    </Screen>
  );
}
