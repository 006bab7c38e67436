import { useEditorContext, useViewState } from '../editor-context';
import { MotionsPanel } from '../motions/MotionsPanel';
import { PuppetryPanel } from '../puppetry/PuppetryPanel';

const PANELS = { motions: MotionsPanel, puppetry: PuppetryPanel };

/** Returns the open panel, which replaces the timeline while the stage stays live. */
export function usePanel(): React.JSX.Element | null {
  const { view } = useEditorContext();
  const panel = useViewState(state => state.panel);
  const Panel = panel && PANELS[panel];
  return (
    Panel && <Panel onClose={() => view.store.setState({ panel: null })} />
  );
}
