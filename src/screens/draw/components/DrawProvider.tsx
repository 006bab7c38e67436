import { type ReactNode, useEffect, useMemo } from 'react';
import { useDrawingActions } from '../../../components/ink-pad/useDrawingActions';
import { DrawContext, type DrawContextValue } from '../draw-context';
import { useToolStore } from '../hooks/useToolStore';

interface DrawProviderProps extends Pick<
  DrawContextValue,
  'target' | 'drawingEditor'
> {
  children: ReactNode;
}

export function DrawProvider({
  target,
  drawingEditor,
  children,
}: DrawProviderProps): React.JSX.Element {
  const toolStore = useToolStore();
  const actions = useDrawingActions(drawingEditor);

  // Only the lasso acts on a selection.
  useEffect(
    () =>
      toolStore.subscribe((settings, previous) => {
        if (previous.toolName === 'lasso' && settings.toolName !== 'lasso') {
          actions.applyEvent({ type: 'deselect' });
        }
      }),
    [toolStore, actions],
  );

  const value = useMemo(
    () => ({ target, drawingEditor, toolStore, ...actions }),
    [target, drawingEditor, toolStore, actions],
  );
  return <DrawContext value={value}>{children}</DrawContext>;
}
