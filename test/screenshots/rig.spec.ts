import sharp from 'sharp';
import { getRestTip } from '../../src/rig/forward-kinematics';
import { getButton } from '../browser/controls';
import { drawStroke, finishDrawing } from '../browser/draw-flows';
import { chooseAddOption, getStage } from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import { openApp } from '../browser/preview';
import {
  createDrawingProject,
  createPuppetProject,
} from '../browser/project-flows';
import {
  choosePhoto,
  createPointConverter,
  getRigCanvas,
  readSavedCharacter,
  runAutoRig,
} from '../browser/rig-flows';
import {
  dispatchTouch,
  dragFinger,
  getElementPoint,
  tapPoints,
} from '../browser/touch';
import { PAPER, renderPhoto } from '../builders/photos';
import { captureScreen } from './capture-screen';

const SAMPLE_DRAWING_PATH = 'assets/illustrations/draw-sample/image.webp';

test('a photo, from import to a talking puppet', async ({ page, t }) => {
  await openApp(page);
  await createPuppetProject(page);
  await chooseAddOption(page, t('add.photo'));
  await captureScreen(page, 'photo-start');
  await choosePhoto(page, await renderPhoto(PAPER).jpeg().toBuffer());
  await expect(page.getByText(t('photo.error.blank'))).toBeVisible();
  await captureScreen(page, 'photo-blank');
  await choosePhoto(
    page,
    await sharp(SAMPLE_DRAWING_PATH).jpeg({ quality: 95 }).toBuffer(),
  );
  await expect(
    page.getByRole('img', { name: t('photo.preview') }),
  ).toBeVisible();
  await captureScreen(page, 'photo-cutout');
  await getButton(page, t('photo.continue')).tap();
  await finishDrawing(page);

  const convertPoint = await createPointConverter(page);
  await captureScreen(page, 'rig-empty');
  await runAutoRig(page);
  await captureScreen(page, 'rig-fitted');
  await getButton(page, t('rig.layers')).tap();
  await captureScreen(page, 'rig-layers');
  await getButton(page, t('common.close')).tap();

  const { bones } = await readSavedCharacter(page);
  const [upperArm, lowerArm] = ['leftUpperArm', 'leftLowerArm'].map(role =>
    bones.find(bone => bone.role === role)!,
  );
  await tapPoints(page, convertPoint(upperArm));
  await page.getByRole('switch', { name: t('rig.pin') }).tap();
  await tapPoints(page, convertPoint(lowerArm));
  await captureScreen(page, 'rig-joint');
  await dispatchTouch(page, 'touchStart', [convertPoint(lowerArm)]);
  await dispatchTouch(page, 'touchMove', [
    convertPoint({ x: lowerArm.x + 110, y: lowerArm.y }),
  ]);
  await captureScreen(page, 'rig-magnifier');
  await dispatchTouch(page, 'touchCancel');
  await tapPoints(page, convertPoint(lowerArm));

  await getButton(page, t('rig.face')).tap();
  await captureScreen(page, 'rig-face-empty');
  await page
    .getByRole('radiogroup', { name: t('rig.face.mouth'), exact: true })
    .getByRole('radio')
    .nth(2)
    .tap();
  await page.getByRole('switch', { name: t('rig.face.cover') }).tap();
  await captureScreen(page, 'rig-face');
  await page.getByRole('radio', { name: t('rig.face.own') }).tap();
  const pad = page.getByRole('img', { name: t('rig.ownMouth.pad') });
  await dragFinger(
    page,
    await getElementPoint(pad, 0.3),
    await getElementPoint(pad, 0.7),
  );
  await captureScreen(page, 'rig-own-mouth');
  await getButton(page, t('common.close')).tap();
  await getButton(page, t('common.discard')).tap();
  await page
    .getByRole('radio', { name: t('rig.face.eyes'), exact: true })
    .tap();
  await page
    .getByRole('radiogroup', { name: t('rig.face.eyes'), exact: true })
    .getByRole('radio')
    .nth(2)
    .tap();
  await captureScreen(page, 'rig-eyes');
  await getButton(page, t('common.done')).tap();

  await getButton(page, t('rig.test')).tap();
  await dragFinger(
    page,
    convertPoint(getRestTip(lowerArm)),
    convertPoint({ x: upperArm.x + 110, y: upperArm.y + 190 }),
  );
  await captureScreen(page, 'rig-test');
});

test('notices', async ({ page, t }) => {
  await openApp(page);
  await createDrawingProject(page);
  const angles = Array.from(
    { length: 19 },
    (_, index) => (index * Math.PI) / 8,
  );
  await drawStroke(
    page,
    angles.map(angle => ({
      x: 768 + 400 * Math.cos(angle),
      y: 1024 + 700 * Math.sin(angle),
    })),
  );
  await finishDrawing(page);
  await getButton(page, t('rig.template.chain')).tap();
  await expect(page.getByText(t('rig.fill.offer'))).toBeVisible();
  await captureScreen(page, 'rig-fill-offer');
  await getButton(page, t('rig.fill.action')).tap();
  await getButton(page, t('rig.joints')).tap();
  await getButton(page, t('rig.joint', { number: 2 })).tap();
  for (const chipLabel of [t('rig.layers'), t('rig.fill.layerName')]) {
    await expect(page.getByRole('dialog')).toBeHidden();
    await getButton(page, chipLabel).tap();
    await page
      .getByRole('dialog')
      .getByText(t('rig.fill.layerName'), { exact: true })
      .tap();
  }
  await expect(page.getByText(t('rig.unbound', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'rig-unbound');
  await page.getByText(t('rig.role.none')).tap();
  await captureScreen(page, 'rig-roles');
});

test('a catalog puppet', async ({ page, t }) => {
  await openApp(page);
  await createPuppetProject(page);
  await tapPoints(page, await getElementPoint(await getStage(page), 0.5, 0.4));
  await page.getByRole('button', { name: 'Juniper' }).first().tap();
  await getButton(page, t('node.rig')).tap();
  await expect(await getRigCanvas(page)).toBeVisible();
  await captureScreen(page, 'rig-puppet');
});
