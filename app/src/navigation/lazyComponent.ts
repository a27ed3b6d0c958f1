import { noop } from 'lodash-es';
import { createElement, lazy, useState, type ComponentType, type ReactElement } from 'react';

/** The function that loads each lazy component. */
const loaders = new Map<object, () => Promise<unknown>>();

/** Loads the named export on first use, which keeps it out of the website's first download. */
export function createLazyComponent<Name extends string, Props extends object>(
  importModule: () => Promise<Record<NoInfer<Name>, ComponentType<Props>>>,
  exportName: Name,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  const loadComponent = async (): Promise<{ default: ComponentType<Props> }> => {
    loaded = (await importModule())[exportName];
    return { default: loaded };
  };
  const suspending = lazy(loadComponent) as ComponentType<Props>;

  function LazyComponent(props: Props): ReactElement {
    // `lazy` suspends once even for a preloaded module, which would flash a spinner. The choice is fixed per mount.
    const [component] = useState(() => loaded ?? suspending);
    return createElement(component, props);
  }
  loaders.set(LazyComponent, loadComponent);
  return LazyComponent;
}

/** Does nothing unless `component` is lazy. A failure is reported when the component is rendered. */
export async function preloadComponent(component: object): Promise<void> {
  await loaders.get(component)?.().catch(noop);
}

/** Loads every lazy component, so that each screen opens at once. Loading them in turn keeps input responsive. */
export async function preloadComponents(): Promise<void> {
  for (const component of loaders.keys()) await preloadComponent(component);
}
