import { AppText, Card, Fill, Inline, ListRow, RecordList, RowCard, StatusTag } from '@/components/common';
import { SelectField } from '@/components/fields';
import { Screen } from '@/components/frame';
import { Avatar } from '@/components/staff/Avatar';
import { useCompany } from '@/hooks/useAccount';
import { useRecordIndex, useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { saveRecord } from '@/services/recordService';
import { sizes } from '@/theme';
import type { RecordOf } from '@soleboard/core/records/registry';
import { roleLabels } from '@soleboard/core/records/roles';
import { canInspect } from '@soleboard/core/records/staff/user';
import { formatCount, joinParts } from '@soleboard/core/rules/text';
import { sortBy } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { accessLabels, getAccess, getStaffStatus } from './staffStatus';

type User = RecordOf<'users'>;

function DefaultInspectorCard({ users }: { users: readonly User[] }): ReactElement {
  const company = useCompany();
  const inspectors = users
    .filter(canInspect)
    .map(({ id, name, role }) => ({ value: id, label: name, hint: roleLabels[role] }));
  return (
    <Card>
      <View style={styles.inspectorField}>
        <SelectField<string | null>
          label="Default inspector"
          hint="Suggested at each handover, and given the live jobs that have no inspector."
          options={[{ value: null, label: 'Choose at each handover' }, ...inspectors]}
          value={company.defaultInspectorId}
          onChange={(defaultInspectorId) => saveRecord('companies', company.id, { defaultInspectorId })}
        />
      </View>
    </Card>
  );
}

export function StaffScreen({ navigation }: ScreenProps<'Staff'>): ReactElement {
  const invitesByUser = useRecordIndex('invites', 'userId');
  const findInvite = (user: User): RecordOf<'invites'> | undefined => invitesByUser.get(user.id)?.[0];
  const users = sortBy(useRecords('users'), [
    (user) => !user.active,
    (user) => Object.keys(accessLabels).indexOf(getAccess(user, findInvite(user))),
    (user) => user.name.toLowerCase(),
  ]);

  const getRoleLabel = (user: User): string => accessLabels[getAccess(user, findInvite(user))];
  const openPerson = (user: User): void => navigation.navigate('Person', { userId: user.id });
  const renderAvatar = (user: User): ReactElement => <Avatar name={user.name} isMuted={!user.active} />;
  const renderStatus = (user: User): ReactElement => <StatusTag {...getStaffStatus(user, findInvite(user))} />;
  const renderName = (user: User): ReactElement => (
    <Inline gap="md">
      {renderAvatar(user)}
      <Fill>
        <AppText variant="strong" numberOfLines={2}>
          {user.name}
        </AppText>
        <AppText variant="small">{getRoleLabel(user)}</AppText>
      </Fill>
    </Inline>
  );

  return (
    <Screen
      title="Staff"
      subtitle={formatCount(users.filter((user) => user.active).length, 'person', 'people')}
      layout="fill"
      actions={[
        { label: 'Add labourer', onPress: () => navigation.navigate('Person', { access: 'none' }) },
        { label: 'Invite', icon: 'email-plus-outline', onPress: () => navigation.navigate('Person') },
      ]}
    >
      <RecordList
        items={users}
        getKey={(user) => user.id}
        onPress={openPerson}
        header={<DefaultInspectorCard users={users} />}
        columns={[
          { title: 'Name', flex: 2, render: renderName },
          {
            title: 'Contact',
            flex: 2,
            render: (user) => joinParts([user.email ?? findInvite(user)?.email, user.phone], '\n'),
          },
          { title: 'Status', flex: 1.1, render: renderStatus },
        ]}
        renderCard={(user) => (
          <RowCard>
            <ListRow
              title={user.name}
              subtitle={getRoleLabel(user)}
              leading={renderAvatar(user)}
              trailing={renderStatus(user)}
              onPress={() => openPerson(user)}
            />
          </RowCard>
        )}
        // The signed-in owner is always listed.
        empty={<View />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ inspectorField: { maxWidth: sizes.dialog } });
