import { noop } from 'lodash-es';
import { createElement, lazy, useState, type ComponentType, type ReactElement } from 'react';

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
  loaders.push(loadComponent);
  const suspending = lazy(loadComponent) as ComponentType<Props>;

  return function LazyComponent(props: Props): ReactElement {
    // `lazy` suspends once even for a preloaded module, which would flash a spinner. The choice is fixed per mount.
    const [component] = useState(() => loaded ?? suspending);
    return createElement(component, props);
  };
}

/** Loads every lazy component, so that each screen opens at once and without signal. */
export async function preloadComponents(): Promise<void> {
  await Promise.all(loaders.map((loadComponent) => loadComponent().catch(noop)));
}
