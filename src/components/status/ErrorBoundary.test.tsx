import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderComponent } from '../../../test/components/render-component';
import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('render failed');

function renderFailingChild() {
  const child = { shouldThrow: true };
  const onError = jest.fn();
  function Child() {
    if (child.shouldThrow) {
      throw renderError;
    }
    return <Text>Projects</Text>;
  }
  renderComponent(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return { child, onError };
}

// React logs each error that a boundary catches.
beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

test('reports the error of a child', () => {
  expect(renderFailingChild().onError).toHaveBeenCalledWith(renderError);
});

test('mounts the children again on request', () => {
  renderFailingChild().child.shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to Projects' }));
  expect(screen.getByText('Projects')).toBeOnTheScreen();
});
