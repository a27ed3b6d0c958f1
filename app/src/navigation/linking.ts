import { getDevice } from '@/device/current';
import type { LinkingOptions } from '@react-navigation/native';
import { features, stackRoutes } from './features';
import type { StackParams } from './types';

export function createLinking(): LinkingOptions<StackParams> {
  const sections = features.flatMap((feature) => feature.sections ?? []);
  return {
    prefixes: ['soleboard://', getDevice().serverUrl],
    config: {
      path: 'app',
      initialRouteName: 'Sections',
      screens: {
        Sections: { screens: Object.fromEntries(sections.map(({ name }) => [name, name.toLowerCase()])) },
        ...Object.fromEntries(stackRoutes.map(({ name, path }) => [name, path])),
      },
    },
  };
}
