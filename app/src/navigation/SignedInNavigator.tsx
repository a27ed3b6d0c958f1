import { Fill, LoadingState } from '@/components/common';
import { ErrorBoundary } from '@/components/frame/ErrorBoundary';
import { HistoryGate } from '@/components/frame/HistoryGate';
import { useLayout } from '@/hooks/useLayout';
import { navigationTheme } from '@/theme/libraryThemes';
import { getFocusedRouteNameFromRoute, NavigationContainer, type Route } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Role } from '@soleboard/core/records/roles';
import { joinParts } from '@soleboard/core/rules/text';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isAvailableTo } from './feature';
import { features, stackRoutes } from './features';
import { preloadComponents } from './lazyComponent';
import { createLinking } from './linking';
import { SectionsNavigator } from './SectionsNavigator';
import { Sidebar } from './Sidebar';
import type { StackParams } from './types';
import { FeaturesContext } from './useFeatureEntries';

const Stack = createNativeStackNavigator<StackParams>();
const PRELOAD_DELAY_MS = 1000;

/** Returns the section of the topmost screen that belongs to one. */
function getActiveSectionName(routes: readonly Route<string>[]): string {
  const sectionNames = routes.map((route) =>
    route.name === 'Sections'
      ? getFocusedRouteNameFromRoute(route)
      : stackRoutes.find(({ name }) => name === route.name)?.parentSection,
  );
  return sectionNames.reverse().find(Boolean) ?? 'Home';
}

export function SignedInNavigator({ role }: { role: Role }): ReactElement {
  const { isWide } = useLayout();
  const [linking] = useState(createLinking);
  useEffect(() => {
    const timer = setTimeout(preloadComponents, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <FeaturesContext value={features}>
      <NavigationContainer
        theme={navigationTheme}
        linking={linking}
        fallback={<LoadingState />}
        documentTitle={{ formatter: (options) => joinParts([options?.title, 'Soleboard']) }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false, freezeOnBlur: true }}
          screenLayout={({ route, children }) => (
            <ErrorBoundary>
              <HistoryGate isExempt={route.name === 'Sections'}>{children}</HistoryGate>
            </ErrorBoundary>
          )}
          layout={({ state, children }) => (
            <View style={styles.shell}>
              {isWide && <Sidebar activeName={getActiveSectionName(state.routes)} />}
              <Fill>{children}</Fill>
              {features.map(({ Effects }, index) => Effects && <Effects key={index} />)}
            </View>
          )}
        >
          <Stack.Screen name="Sections" component={SectionsNavigator} />
          {stackRoutes
            .filter((route) => isAvailableTo(role, route))
            .map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
        </Stack.Navigator>
      </NavigationContainer>
    </FeaturesContext>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
});
