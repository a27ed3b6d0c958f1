import { radii, space, tones, type Tone } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const toneIcons: Partial<Record<Tone, IconName>> = { good: 'check-circle', warning: 'alert', danger: 'alert-circle' };

interface NoticeProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  /** Buttons shown under the message. */
  children?: ReactNode;
}

export function Notice({ tone, title, message, icon, children }: NoticeProps): ReactElement {
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon ?? toneIcons[tone] ?? 'information'} color={tones[tone].color} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText>{message}</AppText> : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.card,
  },
  body: { flex: 1, gap: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
});
