import { getButton } from '../browser/controls';
import { getStage, getTimelinePoint } from '../browser/editor-flows';
import { writeOnPad } from '../browser/bubble-flows';
import { test } from '../browser/fixtures';
import { openApp } from '../browser/preview';
import { createPuppetProject } from '../browser/project-flows';
import { tapPoints } from '../browser/touch';
import { captureScreen } from './capture-screen';

test('bubble', async ({ page, t }) => {
  await openApp(page);
  await createPuppetProject(page, { title: 'The Big Picnic' });
  await getButton(page, t('editor.action.bubble')).tap();
  await captureScreen(page, 'bubble-empty');
  await page.getByRole('textbox').fill('Race you to the picnic!');
  for (const style of ['thought', 'shout', 'whisper', 'speech']) {
    await page.getByRole('radio', { name: t(`bubble.style.${style}`) }).tap();
    await captureScreen(page, `bubble-${style}`);
  }
  await getButton(page, t('bubble.shaped.save')).tap();
  await getStage(page);
  await tapPoints(page, await getTimelinePoint(page, 30, 86));
  await captureScreen(page, 'editor-bubble-selected');
});

test('text in a vertical scene', async ({ page, t }) => {
  await openApp(page);
  await createPuppetProject(page, { aspect: '9:16', puppetName: 'Pip' });
  await getButton(page, t('editor.action.text')).tap();
  await page
    .getByRole('textbox')
    .fill('Once upon a time there was a penguin. '.repeat(6));
  await captureScreen(page, 'bubble-longest-text');
  await page.getByRole('radio', { name: t('bubble.style.speech') }).tap();
  await writeOnPad(page);
  await captureScreen(page, 'bubble-handwritten');
});
