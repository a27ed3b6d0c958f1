import { ErrorBoundary } from '@/components/frame/ErrorBoundary';
import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { getDevice } from '@/device/current';
import { RootNavigator } from '@/navigation/RootNavigator';
import { followOtherTabs, restoreSession } from '@/services/sessionService';
import { findEngine } from '@/services/sync/activeEngine';
import { colors } from '@/theme';
import { paperTheme } from '@/theme/libraryThemes';
import { useEffect, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
// `PaperProvider` would also bundle the full icon glyph map, which no Paper component here needs.
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/** The whole app. An entry point calls `installDevice` before rendering it. */
export function App(): ReactElement {
  useEffect(() => {
    void restoreSession();
    return getDevice().connectivity.subscribe(() => findEngine()?.reconnect());
  }, []);
  useEffect(followOtherTabs, []);

  return (
    <SafeAreaProvider style={styles.root}>
      <ThemeProvider theme={paperTheme}>
        <StatusBar barStyle="dark-content" />
        <OverlayProvider>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </OverlayProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  // Covers Android's window background, which is the launch screen.
  root: { backgroundColor: colors.page },
});
