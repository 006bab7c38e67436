import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/components/render-component';
import { Slider } from './Slider';

test.each([
  ['increment', 55],
  ['decrement', 45],
])('the %s accessibility action commits %d', (actionName, expected) => {
  const onCommit = jest.fn();
  renderComponent(
    <Slider label="Opacity" min={0} max={100} value={50} onCommit={onCommit} />,
  );
  fireEvent(screen.getByLabelText('Opacity'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  expect(onCommit).toHaveBeenCalledWith(expected);
});
