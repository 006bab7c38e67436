import { createApplication } from '../../src/app/create-application';
import {
  type ExportContext,
  type ExportControls,
  exportFilm,
} from '../../src/export/export-film';
import {
  type ExportOptions,
  type ExportPlan,
  planExport,
} from '../../src/export/export-plan';
import { listScenes } from '../../src/project/cartoon-operations';
import type { Film } from '../../src/project/schema/film';
import type { Project } from '../../src/project/schema/project';
import { createFakeServices } from '../fakes/create-fake-services';

export const SMALL_FRAME_SIZE = { width: 160, height: 90 };

export async function createExportContext(services = createFakeServices()) {
  return { ...(await createApplication(services)), services };
}

/** Plans the first scene as an MP4 at 720p, unless `options` says otherwise. */
export function buildPlan(
  project: Project,
  options: Partial<ExportOptions> = {},
): ExportPlan {
  return planExport(project, {
    sceneId: listScenes(project)[0].id,
    format: 'mp4',
    resolution: 720,
    hasBackground: false,
    ...options,
  });
}

/** Like `buildPlan`, with frames that render quickly. */
export function buildSmallPlan(
  project: Project,
  options?: Partial<ExportOptions>,
): ExportPlan {
  return { ...buildPlan(project, options), size: SMALL_FRAME_SIZE };
}

export function runExport(
  context: ExportContext,
  plan: ExportPlan,
  controls: Partial<ExportControls> = {},
): Promise<Film> {
  return exportFilm(context, plan, {
    signal: new AbortController().signal,
    onProgress: () => {},
    waitForForeground: async () => {},
    ...controls,
  });
}
