import type { Action } from '@/hooks/useAction';
import { colors, sizes, space, type Tone } from '@/theme';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps | false;
}

export function EmptyState({ icon, title, message, tone = 'info', action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile name={icon} tone={tone} isLarge />
      <AppText variant="title" align="center" role="heading">
        {title}
      </AppText>
      <AppText color={colors.secondary} align="center" style={styles.message}>
        {message}
      </AppText>
      {action ? <Button icon="plus" {...action} /> : null}
    </View>
  );
}

export function ErrorState({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry: Action;
}): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}

export function LoadingState({ message = 'Loading' }: { message?: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.brand} aria-label={message} />
      <AppText variant="small">{message}…</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xxl },
  message: { maxWidth: sizes.panelColumn, marginTop: -space.xs, marginBottom: space.xs },
});
