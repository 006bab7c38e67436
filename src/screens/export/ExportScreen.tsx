import { useMemo, useState } from 'react';
import { useEditorState } from '../../app/useEditor';
import { type ExportOptions, planExport } from '../../export/export-plan';
import type { Resolution } from '../../project/resolution';
import type { ScreenProps } from '../../types/routes';
import { FailureStep } from './components/FailureStep';
import { OptionsStep } from './components/OptionsStep';
import { ProgressStep } from './components/ProgressStep';
import { SuccessStep } from './components/SuccessStep';
import { useExportJob } from './hooks/useExportJob';

export function ExportScreen({
  route,
}: ScreenProps<'Export'>): React.JSX.Element {
  const project = useEditorState(state => state.project);
  const activeSceneId = useEditorState(state => state.scene.id);
  const [options, setOptions] = useState<ExportOptions>({
    sceneId: route.params.scope === 'scene' ? activeSceneId : null,
    format: 'mp4',
    resolution: 720,
    hasBackground: false,
  });
  const plan = useMemo(() => planExport(project, options), [project, options]);
  const { state, startExport, cancelExport, dismissFailure } = useExportJob();

  function changeOptions(change: Partial<ExportOptions>): void {
    if (state.status === 'idle') {
      setOptions(previous => ({ ...previous, ...change }));
    }
  }

  function retryExport(resolution: Resolution): void {
    const retryOptions = { ...options, resolution };
    setOptions(retryOptions);
    startExport(planExport(project, retryOptions));
  }

  switch (state.status) {
    case 'idle':
    case 'starting':
      return (
        <OptionsStep
          options={options}
          plan={plan}
          isStarting={state.status === 'starting'}
          onChange={changeOptions}
          onExport={() => startExport(plan)}
        />
      );
    case 'running':
      return (
        <ProgressStep
          plan={plan}
          progress={state.progress}
          onCancel={cancelExport}
        />
      );
    case 'succeeded':
      return <SuccessStep film={state.film} />;
    case 'failed':
      return (
        <FailureStep
          plan={plan}
          failure={state.failure}
          onRetry={retryExport}
          onChangeOptions={dismissFailure}
        />
      );
  }
}
