import { AppText, Card, Fill, Icon, IconTile, Inline, StatusTag } from '@/components/common';
import { MediaImage } from '@/components/media/MediaImage';
import { Avatar } from '@/components/staff/Avatar';
import { useToday } from '@/hooks/useToday';
import { colors, radii, sizes, space, tones } from '@/theme';
import { walletSizes } from '@/theme/wallet';
import { expiryStates } from '@soleboard/core/rules/expiry';
import { describeExpiry, type WalletEntry } from '@soleboard/core/wallet/entries';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { createStatus } from '../safety/kindStyles';
import { kindOptions } from './kindOptions';

function FilePreview({ entry: { fileKey, fileType } }: { entry: WalletEntry }): ReactElement | null {
  if (!fileKey) return null;
  if (fileType === 'photo') return <MediaImage mediaKey={fileKey} label="Photo attached" style={styles.preview} />;
  return (
    <Inline gap="xs" style={styles.preview}>
      <Icon name="paperclip" size={sizes.iconSmall} color={colors.secondary} />
      <AppText variant="label" maxFontSizeMultiplier={1.2}>
        PDF
      </AppText>
    </Inline>
  );
}

export function WalletCard({ entry, onPress }: { entry: WalletEntry; onPress(): void }): ReactElement {
  const today = useToday();
  const status = createStatus(expiryStates[entry.state]);
  const { icon, tone } = kindOptions[entry.kind];
  return (
    <Card onPress={onPress} style={[styles.card, entry.state !== 'valid' && { borderColor: tones[status.tone].color }]}>
      <Inline gap="md" style={styles.heading}>
        {entry.collection === 'trainingRecords' ? <Avatar name={entry.title} /> : <IconTile name={icon} tone={tone} />}
        <Fill>
          <AppText variant="strong" numberOfLines={2}>
            {entry.title}
          </AppText>
          {entry.detail ? (
            <AppText variant="small" numberOfLines={3}>
              {entry.detail}
            </AppText>
          ) : null}
        </Fill>
        <FilePreview entry={entry} />
      </Inline>
      <Inline wraps>
        <StatusTag {...status} />
        {!entry.isShared && <StatusTag label="Not shared" tone="neutral" icon="eye-off-outline" />}
        <AppText variant="small">{describeExpiry(entry.expires, today)}</AppText>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', padding: space.md },
  preview: {
    width: walletSizes.previewWidth,
    height: walletSizes.previewHeight,
    justifyContent: 'center',
    borderRadius: radii.tag,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  heading: { alignItems: 'flex-start' },
});
