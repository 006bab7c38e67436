import './register-assets';
import { expect, type Page } from '@playwright/test';
import type { RouteParameters } from '../../src/types/routes';
import { buildDanceScene } from '../builders/cartoons';
import { openMotionCapture, replayLandmarks } from './capture-flows';
import { getButton, getTranslator, goBack, tapButton } from './controls';
import { chooseAddOption, openScene } from './editor-flows';
import {
  openExport,
  openFilms,
  startExport,
  waitForExport,
} from './export-flows';
import { openVoiceRecord } from './voice-flows';

type RouteName = keyof RouteParameters;

interface RouteStep {
  /** Starts where the previous step ended. */
  openRoute: () => Promise<unknown>;
  heading: string;
  /** The default taps Back. */
  leaveRoute?: () => Promise<unknown>;
}

/** Loads the app, and awaits `onRoute` on each route of the navigator. */
export async function visitEveryRoute(
  page: Page,
  onRoute: (routeName: string) => Promise<void>,
): Promise<void> {
  await openScene(page, buildDanceScene(2));
  await replayLandmarks(page);
  const t = await getTranslator(page);
  const title = 'Test';
  const closeRoute = () => getButton(page, t('common.close')).tap();
  const stayOnRoute = async () => {};

  const steps: Record<RouteName, RouteStep> = {
    Editor: { openRoute: stayOnRoute, heading: title, leaveRoute: stayOnRoute },
    PuppetLibrary: {
      openRoute: () => chooseAddOption(page, t('add.puppet')),
      heading: t('puppetLibrary.title'),
    },
    Draw: {
      openRoute: () => chooseAddOption(page, t('add.character')),
      heading: t('draw.title'),
    },
    PhotoImport: {
      openRoute: () => chooseAddOption(page, t('add.photo')),
      heading: t('photo.title'),
    },
    Music: {
      openRoute: () => chooseAddOption(page, t('add.music')),
      heading: t('music.title'),
    },
    Bubble: {
      openRoute: () => getButton(page, t('editor.action.bubble')).tap(),
      heading: t('bubble.shaped.title'),
      leaveRoute: closeRoute,
    },
    MotionCapture: {
      openRoute: () => openMotionCapture(page),
      heading: t('capture.title'),
      leaveRoute: closeRoute,
    },
    VoiceRecord: {
      openRoute: () => openVoiceRecord(page),
      heading: t('voice.title'),
      leaveRoute: closeRoute,
    },
    Assembler: {
      openRoute: () => getButton(page, t('editor.cartoon')).tap(),
      heading: t('assembler.title'),
    },
    Rig: {
      openRoute: async () => {
        await getButton(page, t('timeline.track', { name: 'Juniper' })).tap();
        await getButton(page, t('node.rig')).tap();
      },
      heading: t('rig.title'),
    },
    Export: {
      openRoute: () => openExport(page),
      heading: t('export.title'),
      leaveRoute: async () => {
        await startExport(page, { format: 'png', resolution: 480 });
        await waitForExport(page);
        await closeRoute();
      },
    },
    FilmPlayer: {
      openRoute: async () => {
        await openFilms(page);
        await tapButton(page, t('films.play', { title }));
      },
      heading: title,
      leaveRoute: closeRoute,
    },
    Home: {
      openRoute: () =>
        page.getByRole('radio', { name: t('home.tab.projects') }).tap(),
      heading: t('home.wordmark'),
      leaveRoute: stayOnRoute,
    },
    NewProject: {
      openRoute: () => tapButton(page, t('home.newProject')),
      heading: t('newProject.title'),
      leaveRoute: closeRoute,
    },
    Settings: {
      openRoute: () => tapButton(page, t('home.settings')),
      heading: t('settings.title'),
      leaveRoute: stayOnRoute,
    },
    SignIn: {
      openRoute: () => tapButton(page, t('settings.signInDetail')),
      heading: t('signIn.title'),
    },
    Paywall: {
      openRoute: () => tapButton(page, t('settings.getPro')),
      heading: t('paywall.title'),
      leaveRoute: closeRoute,
    },
    RecentlyDeleted: {
      openRoute: () => tapButton(page, t('deleted.title')),
      heading: t('deleted.title'),
    },
    Legal: {
      openRoute: () => tapButton(page, t('settings.terms')),
      heading: t('legal.terms.title'),
    },
    Licenses: {
      openRoute: () => tapButton(page, t('licenses.title')),
      heading: t('licenses.title'),
      leaveRoute: stayOnRoute,
    },
  };

  for (const [routeName, step] of Object.entries(steps)) {
    const { openRoute, heading, leaveRoute = () => goBack(page) } = step;
    await openRoute();
    await expect(
      page.getByRole('heading', { name: heading, exact: true }),
    ).toBeVisible();
    await onRoute(routeName);
    await leaveRoute();
  }
}
