import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { renderComponent } from '../../../test/components/render-component';
import { useNudgeActions } from './useNudgeActions';

function Canvas({ targets }) {
  return <View testID="canvas" {...useNudgeActions(targets)} />;
}

test('an action moves only the target that its label names', () => {
  const bubble = { label: 'Bubble', onNudge: jest.fn() };
  const tail = { label: 'Tail', onNudge: jest.fn() };
  renderComponent(<Canvas targets={[bubble, tail]} />);
  const canvas = screen.getByTestId('canvas');
  const action = canvas.props.accessibilityActions.find(
    ({ label }) => label === 'Tail: move up',
  );
  fireEvent(canvas, 'accessibilityAction', {
    nativeEvent: { actionName: action.name },
  });
  expect(tail.onNudge).toHaveBeenCalledWith({ x: 0, y: -8 });
  expect(bubble.onNudge).not.toHaveBeenCalled();
});
