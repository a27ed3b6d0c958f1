import { getDevice } from '@/device/current';
import type { PushService } from '@/device/types';
import { useCompany, useUser } from '@/hooks/useAccount';
import { useStandingScaffolds } from '@/hooks/useScaffoldRows';
import { openSection, useAppNavigation } from '@/navigation/hooks';
import { cacheLogo } from '@/services/documents/logoCache';
import { ReminderScheduler } from '@/services/ReminderScheduler';
import { useQueueStore } from '@/stores/queueStore';
import { useSessionStore } from '@/stores/sessionStore';
import { shouldRemindUser } from '@soleboard/core/site/inspectors';
import { isSummaryReminder, planReminders } from '@soleboard/core/site/reminders';
import { memoize, noop } from 'lodash-es';
import { useEffect } from 'react';

/** Reminders are cancelled at sign-out rather than on unmount, which also happens when Android closes the app. */
const getScheduler = memoize((push: PushService): ReminderScheduler => {
  const scheduler = new ReminderScheduler(push);
  useSessionStore.subscribe(({ status }) => {
    if (status === 'signedOut') scheduler.setReminders([]).catch(getDevice().crashReporter.reportError);
  });
  return scheduler;
});

function useInspectionReminders(): void {
  const navigation = useAppNavigation();
  const user = useUser();
  const rows = useStandingScaffolds();

  useEffect(() => {
    const { push, crashReporter } = getDevice();
    const ownRows = rows.filter(({ inspector }) => shouldRemindUser(user, inspector));
    getScheduler(push).setReminders(planReminders(ownRows, new Date())).catch(crashReporter.reportError);
  }, [rows, user]);

  useEffect(() => {
    return getDevice().push.subscribeToPresses((id) =>
      isSummaryReminder(id)
        ? openSection(navigation, 'Inspections', { view: 'due' })
        : navigation.navigate('Scaffold', { scaffoldId: id }),
    );
  }, [navigation]);
}

/** A failed download is retried at the next reconnection. Until then, PDFs made offline show the company's initials. */
function useLogoCache(): void {
  const userId = useUser().id;
  const { logoKey } = useCompany();
  const isOnline = useQueueStore((state) => state.connection === 'online');
  useEffect(() => {
    if (logoKey && isOnline) cacheLogo(userId, logoKey).catch(noop);
  }, [userId, logoKey, isOnline]);
}

export function SiteEffects(): null {
  useInspectionReminders();
  useLogoCache();
  return null;
}
