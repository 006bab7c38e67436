import { useLayout } from '../../../theme/useLayout';
import { useEditorContext } from '../editor-context';

/** A tablet has a permanent inspector beside the stage, unless that would leave a wide stage too small. */
export function useHasSideInspector(): boolean {
  const { isTablet, width, height } = useLayout();
  const { aspect } = useEditorContext().format;
  return isTablet && (width > height || aspect !== '16:9');
}
