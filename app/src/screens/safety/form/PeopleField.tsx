import { AppText, Card, Chip, Inline, Section, Stack } from '@/components/common';
import { FieldFrame } from '@/components/fields';
import type { FieldBinding } from '@/hooks/useDraftForm';
import { useRecords } from '@/hooks/useRecords';
import { getToday } from '@/hooks/useToday';
import type { Person } from '@soleboard/core/safety/answers';
import { createPerson } from '@soleboard/core/safety/prefill';
import { isSamePerson, type Signer } from '@soleboard/core/safety/safetyDoc';
import { unionWith } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { useActiveMembers } from '../useActiveMembers';
import { PersonSheet } from './PersonSheet';

/** A firm with up to this many people sees them all as chips. A larger one adds them from a list. */
const MAX_LISTED_MEMBER_COUNT = 12;

interface PeopleFieldProps extends FieldBinding<Person[]> {
  label: string;
  hint?: string;
  showsCards?: boolean;
}

export function PeopleField({ label, hint, showsCards, value, onChange, error }: PeopleFieldProps): ReactElement {
  const members = useActiveMembers();
  const trainingCards = useRecords('trainingRecords');
  const [initialPeople] = useState(value);
  const [isAdding, setIsAdding] = useState(false);
  const listed = unionWith<Signer>(
    initialPeople,
    members.length <= MAX_LISTED_MEMBER_COUNT ? members : [],
    value,
    isSamePerson,
  );

  const isTicked = (signer: Signer): boolean => value.some((person) => isSamePerson(person, signer));
  const removePerson = (signer: Signer): void => onChange(value.filter((person) => !isSamePerson(person, signer)));
  const addPerson = ({ userId, name }: Signer): void => {
    const cards = showsCards && userId ? createPerson({ id: userId, name }, trainingCards, getToday()).cards : [];
    if (!isTicked({ userId, name })) onChange([...value, { userId, name, cards }]);
  };

  return (
    <Section
      title={value.length > 0 ? `${label} · ${value.length}` : label}
      hint={hint}
      link={{ label: 'Add person', onPress: () => setIsAdding(true) }}
    >
      <Card>
        <FieldFrame label={label} hidesLabel error={error} hint={listed.length === 0 ? 'Nobody yet.' : undefined}>
          <Inline wraps>
            {listed.map((signer) => (
              <Chip
                key={signer.userId ?? signer.name}
                label={signer.name}
                isSelected={isTicked(signer)}
                onPress={() => (isTicked(signer) ? removePerson(signer) : addPerson(signer))}
              />
            ))}
          </Inline>
        </FieldFrame>
        {showsCards && <CompetenceList people={value} />}
      </Card>
      {isAdding && (
        <PersonSheet title="Add a person" excluded={listed} onSelect={addPerson} onClose={() => setIsAdding(false)} />
      )}
    </Section>
  );
}

export function CompetenceList({ people }: { people: readonly Person[] }): ReactElement[] {
  return people.map(({ userId, name, cards }) => (
    <Stack key={userId ?? name} gap="xs">
      <AppText variant="strong">{name}</AppText>
      <AppText variant="small" tone={cards.length === 0 ? 'warning' : undefined}>
        {cards.join('\n') || 'No cards recorded'}
      </AppText>
    </Stack>
  ));
}
