import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { Sheet } from '@/components/overlay/Sheet';
import { showToast } from '@/stores/overlayStore';
import { act, render, screen } from '@testing-library/react-native';

jest.useFakeTimers();

test('opening a sheet does not keep a toast on screen for longer', () => {
  render(<OverlayProvider />);
  act(() => showToast('Job saved'));
  act(() => jest.advanceTimersByTime(2000));
  screen.rerender(
    <OverlayProvider>
      <Sheet title="New line" onClose={jest.fn()} />
    </OverlayProvider>,
  );
  expect(screen.getByText('Job saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(500));
  expect(screen.queryByText('Job saved')).toBeNull();
});
