import { Icon, type IconName } from '@/components/common';
import { ErrorBoundary } from '@/components/frame/ErrorBoundary';
import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { getDevice } from '@/device/current';
import { RootNavigator } from '@/navigation/RootNavigator';
import { followOtherTabs, restoreSession } from '@/services/sessionService';
import { findEngine } from '@/services/sync/activeEngine';
import { paperTheme } from '@/theme/libraryThemes';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

/** The whole app. An entry point calls `installDevice` before rendering it. */
export function App(): ReactElement {
  useEffect(() => {
    void restoreSession();
    return getDevice().connectivity.subscribe(() => findEngine()?.reconnect());
  }, []);
  useEffect(followOtherTabs, []);

  return (
    <SafeAreaProvider>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <StatusBar barStyle="dark-content" />
        <OverlayProvider>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </OverlayProvider>
      </PaperProvider>
    </SafeAreaProvider>
  );
}
