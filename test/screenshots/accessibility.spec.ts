import '../browser/register-assets';
import type { Page } from '@playwright/test';
import { convertToKebabCase } from '../../src/theme/colors';
import {
  openAppOnServer,
  openSignIn,
  submitEmail,
} from '../browser/account-flows';
import { getButton, tapButton } from '../browser/controls';
import { chooseAddOption, openScene } from '../browser/editor-flows';
import { openApp } from '../browser/preview';
import { fillNewProjectForm } from '../browser/project-flows';
import { visitEveryRoute } from '../browser/route-flows';
import { expect, test } from '../browser/server-fixtures';
import { buildDanceScene } from '../builders/cartoons';
import { captureScreen } from './capture-screen';
import { scaleText, showKeyboard } from './emulate-phone';

/** The largest text size of Android. */
const FONT_SCALE = 2;

test('large text', async ({ page }) => {
  await visitEveryRoute(page, async routeName => {
    await captureScreen(
      page,
      `large-text${convertToKebabCase(routeName)}`,
      () => scaleText(page, FONT_SCALE),
    );
  });
});

test.describe('the keyboard leaves the focused field in view', () => {
  async function captureField(page: Page, name: string) {
    const field = page.getByRole('textbox');
    await field.focus();
    const hideKeyboard = await showKeyboard(page);
    await captureScreen(page, `keyboard-${name}`);
    await expect.soft(field).toBeInViewport({ ratio: 0.95, timeout: 2000 });
    await hideKeyboard();
  }

  test('on the forms of Home', async ({ page, memoryServer, t }) => {
    await openAppOnServer(page, memoryServer.url);
    await fillNewProjectForm(page);
    await captureField(page, 'new-project');
    await tapButton(page, t('common.close'));
    await openSignIn(page);
    await captureField(page, 'email');
    await submitEmail(page, 'robin@example.com');
    await expect(page.getByText(t('signIn.code.title'))).toBeVisible();
    await captureField(page, 'code');
  });

  test('in a project', async ({ page, t }) => {
    await openScene(page, buildDanceScene(120));
    await getButton(page, t('editor.action.bubble')).tap();
    await captureField(page, 'bubble');
    await tapButton(page, t('common.close'));
    await getButton(page, t('editor.cartoon')).tap();
    await page.getByTestId('cartoon-item').tap();
    await tapButton(page, t('common.rename'));
    await captureField(page, 'rename');
    await tapButton(page, t('common.cancel'));
    await tapButton(page, t('assembler.addTitleCard'));
    await captureField(page, 'title-card');
  });
});

test.describe('Reduce Motion stops the animation', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  async function expectStaticScreen(page: Page, name: string) {
    // Artwork that is still decoding also changes the picture.
    await expect(async () => {
      const first = await captureScreen(page, `reduced-motion-${name}`);
      const second = await captureScreen(page, `reduced-motion-${name}`);
      expect(second.equals(first)).toBe(true);
    }).toPass({ timeout: 60_000 });
  }

  test('of the loading skeleton', async ({ page }) => {
    await openApp(page, ({ fileSystem }) => {
      fileSystem.listDirectory = () => new Promise(() => {});
    });
    await expectStaticScreen(page, 'loading');
  });

  test('of the motion previews', async ({ page, t }) => {
    await openScene(page, buildDanceScene(120));
    await chooseAddOption(page, t('add.motion'));
    await expectStaticScreen(page, 'motions');
  });
});
