import { AppText, Button, Card, Inline, Section } from '@/components/common';
import { SwitchField } from '@/components/fields';
import { Screen } from '@/components/frame';
import { getDevice } from '@/device/current';
import { useUser } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useRecords';
import { UserError } from '@/services/errors';
import { saveRecord } from '@/services/recordService';
import { showToast } from '@/stores/overlayStore';
import type { ReactElement } from 'react';

async function enableNotifications(): Promise<void> {
  if (!(await getDevice().push.register())) {
    throw new UserError('Notifications are blocked. Allow them for Soleboard in your phone’s or browser’s settings.');
  }
  showToast('Notifications are on');
}

export function RemindersScreen(): ReactElement {
  const user = useUser();
  const preference = useRecord('reminderPreferences', user.id);
  return (
    <Screen title="Inspection reminders" layout="form">
      <AppText tone="neutral">
        You are reminded about the jobs you inspect, and about any of your jobs that have no inspector.
      </AppText>
      <Section title="By e-mail">
        <Card>
          <SwitchField
            label="E-mail me my due list"
            hint={`Sent to ${user.email} at 08:00, only on days when something is due.`}
            value={preference?.isEmailEnabled ?? true}
            onChange={(isEmailEnabled) => saveRecord('reminderPreferences', user.id, { isEmailEnabled })}
          />
        </Card>
      </Section>
      <Section title="On this device">
        <Card>
          <AppText>
            The phone app notifies you at 08:00 on the due day, even with no signal. A browser does so only while
            Soleboard is open.
          </AppText>
          <Inline>
            <Button variant="secondary" icon="bell-outline" label="Allow notifications" onPress={enableNotifications} />
          </Inline>
        </Card>
      </Section>
    </Screen>
  );
}
