import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { ownerLogin } from '../../dev/sample/logins';
import { createFakeDevice, mountApp, pressButton, signInApp, unmountApp } from './support';

const postMessage = jest.fn();

function FakeEmbeddedPage({ title, onMessage, ref }) {
  useImperativeHandle(ref, () => ({ postMessage }), []);
  return <View accessibilityLabel={title} onMessage={onMessage} />;
}

function createTouchEvent(...xValues) {
  const touches = xValues.map((x) => ({ pageX: x, pageY: 200, locationX: x, locationY: 150 }));
  return { nativeEvent: { ...touches[0], touches } };
}

beforeEach(async () => {
  mountApp({ device: { ...createFakeDevice(), EmbeddedPage: FakeEmbeddedPage } });
  await signInApp(ownerLogin.email);
  fireEvent.press(screen.getByRole('tab', { name: 'Jobs' }));
  await pressButton(/^2 Chapel Row/);
  await pressButton(/^Front and rear/);
  fireEvent(await screen.findByLabelText('Views'), 'layout', { nativeEvent: { layout: { width: 390, height: 320 } } });
});

afterEach(unmountApp);

it('leaves the fitted view on a pinch whose centre does not move', () => {
  const { props } = screen.getByLabelText('Elevation drawing');
  act(() => {
    props.onResponderGrant(createTouchEvent(150));
    props.onResponderMove(createTouchEvent(150, 250));
  });
  expect(screen.queryByLabelText('Fit to screen')).toBeNull();
  act(() => props.onResponderMove(createTouchEvent(100, 300)));
  expect(screen.getByLabelText('Fit to screen')).toBeOnTheScreen();
});

it('sends the scene only after the 3D page reports ready', async () => {
  fireEvent.press(screen.getByRole('tab', { name: '3D' }));
  const page = await screen.findByLabelText('3D scaffold');
  expect(postMessage).not.toHaveBeenCalled();
  fireEvent(page, 'message', JSON.stringify({ type: 'ready' }));
  expect(postMessage.mock.calls.map(([message]) => JSON.parse(message).type)).toEqual(['setScene']);
});
