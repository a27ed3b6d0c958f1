import { AppText, Button, Card, Notice, Section } from '@/components/common';
import { useUser } from '@/hooks/useAccount';
import { useAppNavigation } from '@/navigation/hooks';
import { NO_RESCUE_PLAN_MESSAGE } from '@soleboard/core/safety/forms/rams';
import type { ReactElement } from 'react';

export function RescuePlanField({ value }: { value: string }): ReactElement {
  const navigation = useAppNavigation();
  const isOwner = useUser().role === 'owner';
  const editPlan = (): void => navigation.navigate('RescuePlan');
  if (!value.trim()) {
    return (
      <Notice tone="warning" title="No rescue plan yet" message={NO_RESCUE_PLAN_MESSAGE}>
        {isOwner && <Button variant="secondary" label="Add rescue plan" onPress={editPlan} />}
      </Notice>
    );
  }
  return (
    <Section
      title="Rescue plan"
      hint="This is added word for word when you sign."
      link={isOwner && { label: 'Edit', accessibilityLabel: 'Edit rescue plan', onPress: editPlan }}
    >
      <Card>
        <AppText>{value}</AppText>
      </Card>
    </Section>
  );
}
