import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { renderComponent } from '../../../test/components/render-component';
import { ActionSheet } from './ActionSheet';

jest.useFakeTimers();

test('runs the chosen action only after iOS has dismissed the sheet', async () => {
  const shareFilm = jest.fn();
  renderComponent(
    <ActionSheet
      isVisible
      title="Film"
      actions={[{ label: 'Share', onPress: shareFilm }]}
      onClose={jest.fn()}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(shareFilm).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  expect(shareFilm).toHaveBeenCalledTimes(1);
});
