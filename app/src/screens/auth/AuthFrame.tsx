import { AppText, Button, Stack, Wordmark } from '@/components/common';
import type { ButtonProps } from '@/components/common/Button';
import { SubmitContext } from '@/components/frame/ActionButtons';
import { JobPicture } from '@/components/jobs/JobPicture';
import { useLayout } from '@/hooks/useLayout';
import { colors, sizes, space } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface AuthFrameProps {
  title: string;
  message: string;
  /** The main button, which Enter also presses. */
  action: ButtonProps;
  secondaryActions?: readonly ButtonProps[];
  children?: ReactNode;
}

/** The frame of every screen shown before a company is open. */
export function AuthFrame({ title, message, action, secondaryActions = [], children }: AuthFrameProps): ReactElement {
  const { isWide, isDesk } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isDesk && styles.deskContent, { paddingBottom: insets.bottom }]}
      >
        <View style={[styles.scene, isDesk && styles.deskScene, { paddingTop: insets.top + space.xxl }]}>
          <Wordmark />
          <View style={isDesk ? styles.deskPicture : { height: isWide ? sizes.panelColumn : sizes.fieldColumn }}>
            <JobPicture />
          </View>
          <AppText variant={isDesk ? 'hero' : 'title'}>
            Draw it, price it, get it signed.{'\n'}With or without signal.
          </AppText>
        </View>
        <View style={[styles.panel, isDesk && styles.deskPanel]}>
          <Stack gap="lg" style={styles.form}>
            <Stack gap="sm">
              <AppText variant="display" role="heading">
                {title}
              </AppText>
              <AppText tone="neutral">{message}</AppText>
            </Stack>
            <SubmitContext value={action.onPress}>{children}</SubmitContext>
            <Stack gap="sm">
              <Button {...action} />
              {secondaryActions.map((secondary) => (
                <Button key={secondary.label} variant="secondary" {...secondary} />
              ))}
            </Stack>
          </Stack>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1 },
  deskContent: { flexDirection: 'row' },
  scene: {
    gap: space.lg,
    padding: space.xxl,
    backgroundColor: colors.scene,
    borderBottomWidth: sizes.rule,
    borderColor: colors.brand,
  },
  deskScene: {
    flex: 1,
    justifyContent: 'space-between',
    padding: space.xxxl,
    borderBottomWidth: 0,
    borderRightWidth: sizes.rule,
  },
  deskPicture: { flex: 1, maxHeight: sizes.dialog },
  panel: { alignItems: 'center', padding: space.xxl },
  deskPanel: { flex: 1, justifyContent: 'center' },
  form: { width: '100%', maxWidth: sizes.dialog - 2 * space.xxxl },
});
