import { Button, Notice } from '@/components/common';
import { api } from '@/services/api';
import { joinCompany } from '@/services/signInService';
import { roleLabels } from '@soleboard/core/records/roles';
import type { ReceivedInvite } from '@soleboard/core/records/staff/invite';
import { noop } from 'lodash-es';
import { useEffect, useState, type ReactElement } from 'react';

const POLL_INTERVAL_MS = 5000;

function useReceivedInvites(): readonly ReceivedInvite[] {
  const [invites, setInvites] = useState<ReceivedInvite[]>([]);
  useEffect(() => {
    const controller = new AbortController();
    // A failed request keeps the last list until the next poll.
    const loadInvites = (): Promise<void> =>
      api
        .get<{ items: ReceivedInvite[] }>('/auth/invites', { signal: controller.signal })
        .then(({ data }) => setInvites([...data.items]))
        .catch(noop);
    void loadInvites();
    const timer = setInterval(loadInvites, POLL_INTERVAL_MS);
    return () => {
      controller.abort();
      clearInterval(timer);
    };
  }, []);
  return invites;
}

/** Offers each company that has invited a person who is signed in without one. */
export function ReceivedInvites(): ReactElement {
  return (
    <>
      {useReceivedInvites().map(({ id, companyId, companyName, role }) => (
        <Notice
          key={id}
          tone="good"
          icon="email-open-outline"
          title={`${companyName} has invited you`}
          message={`Your role there is ${roleLabels[role].toLowerCase()}.`}
        >
          <Button label="Join them" accessibilityLabel={`Join ${companyName}`} onPress={() => joinCompany(companyId)} />
        </Notice>
      ))}
    </>
  );
}
