import { features, stackRoutes } from '@/navigation/features';
import { preloadComponents } from '@/navigation/lazyComponent';
import { createLinking } from '@/navigation/linking';
import { useRecordStore } from '@/stores/recordStore';
import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { ownerLogin } from '../../dev/sample/logins';
import { listScreenAddresses } from '../support/screenAddresses';
import { mountApp, signInApp, unmountApp, windowSizes } from './support';

let device;
let addresses;

beforeAll(async () => {
  await preloadComponents();
  device = mountApp();
  await signInApp(ownerLogin.email);
  addresses = await listScreenAddresses((collection) => [...useRecordStore.getState()[collection].values()]);
  await unmountApp();
});

afterEach(unmountApp);

/** A string outside `Text` is harmless in a browser but crashes the native renderer. */
function listStrayStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type.includes('Text') || node.type === 'RNSVGTSpan'
    ? []
    : (node.children ?? []).flatMap(listStrayStrings);
}

it('has an address for every route', () => {
  const { config } = createLinking();
  const openedNames = addresses.map((address) => findFocusedRoute(getStateFromPath(`app/${address}`, config)).name);
  const routes = [...stackRoutes, ...features.flatMap((feature) => feature.sections ?? [])];
  expect(new Set(openedNames)).toEqual(new Set(routes.map((route) => route.name)));
});

it.each(Object.keys(windowSizes))(
  'mounts every screen on a %s',
  async (sizeName) => {
    for (const address of addresses) {
      mountApp({ device, size: windowSizes[sizeName], initialUrl: `soleboard://app/${address}` });
      await screen.findAllByRole('heading');
      const failures = screen
        .queryAllByText(/^(This could not be shown|Not found)$/)
        .map((text) => text.props.children);
      const strayStrings = [screen.toJSON()].flat().flatMap(listStrayStrings);
      expect({ address, failures, strayStrings }).toEqual({ address, failures: [], strayStrings: [] });
      await unmountApp();
    }
  },
  600_000,
);
