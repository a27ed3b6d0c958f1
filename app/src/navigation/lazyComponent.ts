import { noop } from 'lodash-es';
import { createElement, lazy, useState, type ComponentType, type ReactElement } from 'react';

/** The function that loads each lazy component. */
const loaders: (() => Promise<unknown>)[] = [];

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
  loaders.push(loadComponent);
  return LazyComponent;
}

/** Loads every lazy component in turn, so that each screen opens at once. A failure is reported when it is rendered. */
export async function preloadComponents(): Promise<void> {
  for (const loadComponent of loaders) await loadComponent().catch(noop);
}
