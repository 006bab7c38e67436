import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { renderComponent } from '../../test/components/render-component';
import type { ToastContent } from './Toast';
import { ToastProvider } from './ToastProvider';
import { useToast } from './useToast';

jest.useFakeTimers();

function renderToasts(...toasts: ToastContent[]) {
  function Sender() {
    const { showToast } = useToast();
    useEffect(() => toasts.forEach(showToast), [showToast]);
    return null;
  }
  renderComponent(
    <ToastProvider>
      <Sender />
    </ToastProvider>,
  );
}

test('a toast disappears after its timeout', () => {
  renderToasts({ message: 'Saved' });
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a persistent toast returns after a timed one', () => {
  renderToasts(
    { message: 'Not saved', isPersistent: true },
    { message: 'Copied' },
  );
  act(() => jest.advanceTimersByTime(60_000));
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('pressing the action dismisses the toast', () => {
  renderToasts({
    message: 'Not saved',
    action: { label: 'Retry', onPress: jest.fn() },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.queryByText('Not saved')).toBeNull();
});
