import { getDevice } from '@/device/current';
import { useLayout } from '@/hooks/useLayout';
import { useRecord } from '@/hooks/useRecords';
import type { RecordOf } from '@soleboard/core/records/registry';
import { buildDirectionsUrl, buildPhoneUrl, buildWhatsAppUrl } from '@soleboard/core/rules/links';
import { formatSiteAddress } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Inline, type IconName } from '../common';

/** Call and WhatsApp reach the site contact, or else the client. */
export function SiteContactButtons({ job }: { job: RecordOf<'jobs'> }): ReactElement {
  const { isNarrow, isWide, isDesk } = useLayout();
  const client = useRecord('clients', job.clientId);
  const phone = job.siteContactPhone ?? client?.phone;
  const renderButton = (label: string, icon: IconName, url: string): ReactElement => (
    <Button
      variant="secondary"
      label={label}
      icon={isNarrow ? undefined : icon}
      isCompact
      onPress={() => getDevice().share.openUrl(url)}
      style={styles.button}
    />
  );
  return (
    <Inline wraps gap={isWide && !isDesk ? 'xs' : 'sm'}>
      {phone ? renderButton('Call', 'phone-outline', buildPhoneUrl(phone)) : null}
      {phone ? renderButton('WhatsApp', 'whatsapp', buildWhatsAppUrl(phone)) : null}
      {renderButton('Directions', 'navigation-variant-outline', buildDirectionsUrl(formatSiteAddress(job)))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
