import { ErrorBoundary } from '@/components/frame/ErrorBoundary';
import { HistoryGate } from '@/components/frame/HistoryGate';
import { useLayout } from '@/hooks/useLayout';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import type { AppSection } from './feature';
import { SectionContext } from './hooks';
import { TabBar } from './TabBar';
import type { SectionRoutes } from './types';
import { useFeatureEntries } from './useFeatureEntries';

const Tabs = createBottomTabNavigator<SectionRoutes>();

/** Visited sections stay mounted, and without `memo` every navigation would render them all again. */
const SectionScreen = memo(function SectionScreen({ section }: { section: AppSection }): ReactElement {
  return (
    <SectionContext value={section}>
      <ErrorBoundary>
        <HistoryGate isExempt={section.name === 'Home'}>
          <section.component />
        </HistoryGate>
      </ErrorBoundary>
    </SectionContext>
  );
});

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
          {() => <SectionScreen section={section} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
