import { act, renderHook } from '@testing-library/react-native';
import { useModalPresentation } from './modal-queue';

function renderSiblings() {
  return renderHook(
    (visibleName: string) => ({
      menu: useModalPresentation(visibleName === 'menu'),
      dialog: useModalPresentation(visibleName === 'dialog'),
    }),
    { initialProps: 'menu' },
  );
}

test('a modal waits while its sibling is being dismissed', () => {
  const { result, rerender } = renderSiblings();
  rerender('dialog');
  expect(result.current.dialog.isPresented).toBe(false);
});

test('a waiting modal is presented once its sibling is dismissed', () => {
  const { result, rerender } = renderSiblings();
  rerender('dialog');
  act(() => result.current.menu.endPresentation());
  expect(result.current.dialog.isPresented).toBe(true);
});

test('a modal that closes while it waits blocks no later one', () => {
  const { result, rerender } = renderSiblings();
  rerender('dialog');
  rerender('none');
  act(() => result.current.menu.endPresentation());
  rerender('menu');
  expect(result.current.menu.isPresented).toBe(true);
});

test('an unmounted modal blocks no later one', () => {
  renderSiblings().unmount();
  expect(renderSiblings().result.current.menu.isPresented).toBe(true);
});
