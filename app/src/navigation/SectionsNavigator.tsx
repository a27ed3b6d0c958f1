import { ErrorBoundary } from '@/components/frame/ErrorBoundary';
import { useLayout } from '@/hooks/useLayout';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { SectionContext } from './hooks';
import { TabBar } from './TabBar';
import type { SectionRoutes } from './types';
import { useFeatureEntries } from './useFeatureEntries';

const Tabs = createBottomTabNavigator<SectionRoutes>();

export function SectionsNavigator(): ReactElement {
  const { isWide } = useLayout();
  const sections = useFeatureEntries((feature) => feature.sections);
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={({ state }) => !isWide && <TabBar activeName={state.routes[state.index].name} />}
    >
      {sections.map((section) => (
        <Tabs.Screen key={section.name} name={section.name}>
          {() => (
            <SectionContext value={section}>
              <ErrorBoundary>
                <section.component />
              </ErrorBoundary>
            </SectionContext>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
