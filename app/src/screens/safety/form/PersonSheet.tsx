import { ListRow, RowCard } from '@/components/common';
import { TextField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { useDraftForm } from '@/hooks/useDraftForm';
import * as fields from '@soleboard/core/records/fields';
import { buildSearchText, createSearchMatcher } from '@soleboard/core/rules/search';
import { isSamePerson, type Signer } from '@soleboard/core/safety/safetyDoc';
import { differenceWith } from 'lodash-es';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { useActiveMembers } from '../useActiveMembers';

const nameSchema = z.object({ name: fields.requireText('Enter their name.') });

interface PersonSheetProps {
  title: string;
  excluded: readonly Signer[];
  onSelect(person: Signer): void;
  onClose(): void;
}

/** Chooses one of the team, or takes a visitor's name. */
export function PersonSheet({ title, excluded, onSelect, onClose }: PersonSheetProps): ReactElement {
  const form = useDraftForm({ schema: nameSchema, initialValues: { name: '' } });
  const matchesName = createSearchMatcher(form.values.name);
  const members = differenceWith(useActiveMembers(), excluded, isSamePerson).filter(({ name }) =>
    matchesName(buildSearchText([name])),
  );
  const selectPerson = (person: Signer): void => {
    onClose();
    onSelect(person);
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={[
        { label: 'Use this name', onPress: form.createSubmit(({ name }) => selectPerson({ userId: null, name })) },
      ]}
    >
      <TextField label="Name" kind="name" placeholder="One of the team, or a visitor" {...form.bindField('name')} />
      {members.length > 0 && (
        <RowCard>
          {members.map((member) => (
            <ListRow key={member.userId} title={member.name} onPress={() => selectPerson(member)} />
          ))}
        </RowCard>
      )}
    </Sheet>
  );
}
