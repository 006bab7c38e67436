import { expect, type Locator, type Page } from '@playwright/test';
import { evaluateNode } from '../../src/animation/evaluate-scene';
import { samplePose } from '../../src/animation/sample-pose';
import { transformPoint } from '../../src/geometry/matrix';
import type { Point } from '../../src/geometry/point';
import { fitRect, type Rect } from '../../src/geometry/rect';
import { listCharacters } from '../../src/project/node-operations';
import { getSceneSize } from '../../src/project/scene-size';
import type { BoneRole } from '../../src/project/schema/bone';
import type { Aspect, Project } from '../../src/project/schema/project';
import type { Scene } from '../../src/project/schema/scene';
import { computeBoneMatrices } from '../../src/rig/forward-kinematics';
import { getHandlePosition } from '../../src/rig/pose-handles';
import type { ProjectContent } from '../../src/storage/project-manifest';
import { buildProject } from '../builders/scenes';
import { getButton, getTranslator } from './controls';
import {
  listPreviewFiles,
  openApp,
  readPreviewFile,
  waitForFrame,
} from './preview';
import { seedProjects } from './seed-projects';
import { tapPoints } from './touch';

const PIXELS_PER_SECOND = 53;
const FIRST_FRAME_X = 25;
const RULER_HEIGHT = 44;
/** Longer than the autosave delay. */
const SAVE_TIMEOUT_MS = 550;
const WRITE_PAUSE_MS = 200;

/** Returns the stage once its artwork has loaded. */
export async function getStage(page: Page): Promise<Locator> {
  const t = await getTranslator(page);
  const stage = page.getByRole('img', { name: t('editor.stage'), exact: true });
  await expect(stage).toHaveAttribute('aria-busy', 'false');
  await waitForFrame(page);
  return stage;
}

/** Loads the app with `project` stored, and opens it in the editor. */
export async function openStoredProject(
  page: Page,
  project: Project,
): Promise<void> {
  await openApp(page);
  await seedProjects(page, [project]);
  await page.reload();
  await page.getByText(project.title, { exact: true }).tap();
  await getStage(page);
}

/** Loads the app with one stored project that has `scene`, and opens it. */
export async function openScene(page: Page, scene: Scene): Promise<void> {
  await openStoredProject(page, buildProject(scene));
}

/** Converts a point of the output frame to a page position, for a stage whose page bounds are `box`. */
export function convertToPagePoint(
  box: Rect,
  point: Point,
  aspect: Aspect,
): Point {
  const frameRect = fitRect(getSceneSize(aspect), box);
  const scale = frameRect.width / getSceneSize(aspect).width;
  return {
    x: box.x + frameRect.x + point.x * scale,
    y: box.y + frameRect.y + point.y * scale,
  };
}

/** Converts a point of the output frame to a page position. */
export async function getStagePoint(
  page: Page,
  point: Point,
  aspect: Aspect = '16:9',
): Promise<Point> {
  const box = (await (await getStage(page)).boundingBox())!;
  return convertToPagePoint(box, point, aspect);
}

/** Returns the page position of a frame at 24 fps, `rowY` pixels under the ruler of an unscrolled timeline. */
export async function getTimelinePoint(
  page: Page,
  frame: number,
  rowY: number,
): Promise<Point> {
  const box = (await page.getByTestId('timeline-lanes').boundingBox())!;
  const { width, height } = page.viewportSize()!;
  const pixelsPerSecond =
    PIXELS_PER_SECOND * (Math.min(width, height) >= 600 ? 2 : 1);
  return {
    x: box.x + FIRST_FRAME_X + (frame / 24) * pixelsPerSecond,
    y: box.y + RULER_HEIGHT + rowY,
  };
}

export async function expectPlayheadFrame(
  page: Page,
  frame: number,
): Promise<void> {
  const t = await getTranslator(page);
  await expect(
    page.getByRole('slider', { name: t('timeline.playhead') }),
  ).toHaveAttribute('aria-valuetext', t('timeline.frame', { frame }));
}

export async function scrubToFrame(page: Page, frame: number): Promise<void> {
  await tapPoints(page, await getTimelinePoint(page, frame, -RULER_HEIGHT / 2));
  await expectPlayheadFrame(page, frame);
}

export async function addKeyAtFrame(page: Page, frame: number): Promise<void> {
  const t = await getTranslator(page);
  await scrubToFrame(page, frame);
  await getButton(page, t('editor.key')).tap();
}

/** Opens the Add sheet and chooses the option with `label`. */
export async function chooseAddOption(
  page: Page,
  label: string,
): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('editor.action.add')).tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: label, exact: true })
    .tap();
  await expect(page.getByText(t('add.title'))).toBeHidden();
}

/** Waits until a scheduled save has started, and then until the file system is quiet. */
async function waitForAutosave(page: Page): Promise<void> {
  await page.evaluate(
    async ([saveTimeoutMs, writePauseMs]) => {
      const { writeLog } = window.bobbinPreview.fileSystem;
      await new Promise(resolve => setTimeout(resolve, saveTimeoutMs));
      let writeCount;
      do {
        writeCount = writeLog.length;
        await new Promise(resolve => setTimeout(resolve, writePauseMs));
        await new Promise(resolve =>
          requestIdleCallback(resolve, { timeout: 1000 }),
        );
      } while (writeLog.length > writeCount);
    },
    [SAVE_TIMEOUT_MS, WRITE_PAUSE_MS],
  );
}

/** Waits for autosave and returns the first scene of the only project. */
export async function readSavedScene(page: Page): Promise<Scene> {
  await waitForAutosave(page);
  const [manifestPath] = (await listPreviewFiles(page, '/documents/projects'))
    .filter(path => /projects\/[^/]+\/\d+\.json$/.test(path))
    .sort((first, second) =>
      second.localeCompare(first, 'en', { numeric: true }),
    );
  const manifest = JSON.parse(
    String(await readPreviewFile(page, manifestPath)),
  );
  const { content } = manifest.content.items.find(
    (item: ProjectContent['items'][number]) => item.content.kind === 'scene',
  );
  return JSON.parse(
    String(
      await readPreviewFile(
        page,
        `/documents/media/${content.file.mediaKey}.json`,
      ),
    ),
  );
}

/** Returns the scene position of a joint of the first character. */
export function getJointPosition(
  scene: Scene,
  role: BoneRole,
  frame = 0,
): Point {
  const [character] = listCharacters(scene);
  const { matrix } = evaluateNode(character, scene, frame, 24);
  const boneMatrices = computeBoneMatrices(
    character.bones,
    samplePose(character, frame),
  );
  const boneIndex = character.bones.findIndex(bone => bone.role === role);
  return transformPoint(
    matrix,
    getHandlePosition(character.bones, boneMatrices, {
      boneIndex,
      end: 'joint',
    }),
  );
}
