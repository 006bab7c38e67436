import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { Modal } from 'react-native';
import { renderComponent } from '../../../test/components/render-component';
import { Button } from '../controls/Button';
import { AppModal } from '../modal/AppModal';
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

describe('a toast shown from a modal', () => {
  function ModalSender() {
    const { showToast } = useToast();
    const [isVisible, setIsVisible] = useState(true);
    const closeModal = () => setIsVisible(false);
    return (
      <AppModal isVisible={isVisible} onClose={closeModal}>
        <Button label="Copy" onPress={() => showToast({ message: 'Copied' })} />
        <Button label="Close" onPress={closeModal} />
      </AppModal>
    );
  }

  beforeEach(() => {
    renderComponent(
      <ToastProvider>
        <ModalSender />
      </ToastProvider>,
    );
    fireEvent.press(screen.getByText('Copy'));
  });

  test('appears inside that modal', () => {
    const modal = within(screen.UNSAFE_getByType(Modal));
    expect(modal.getByText('Copied')).toBeOnTheScreen();
  });

  test('remains after that modal closes', () => {
    fireEvent.press(screen.getByText('Close'));
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });
});
