import type { CDPSession, Locator, Page } from '@playwright/test';
import { interpolatePoint, type Point } from '../../src/geometry/point';
import { waitForFrame } from './preview';

export interface PenPoint extends Point {
  /** In [0, 1]. */
  pressure: number;
}

/** Chromium emits a click when a touch ends within 1 s. */
const LONG_PRESS_MS = 1200;
/** A finger that lifts while it moves starts a fling, during which Chromium drops the next tap's click. */
export const REST_BEFORE_LIFT_MS = 100;
const DEFAULT_STEP_COUNT = 8;
const sessions = new WeakMap<Page, CDPSession>();

/** Chromium tracks active touches per session, so each page has only one. */
async function getSession(page: Page): Promise<CDPSession> {
  const session =
    sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  return session;
}

/** Returns the page position at fractions of the element's size; the default is its centre. */
export async function getElementPoint(
  locator: Locator,
  fractionX = 0.5,
  fractionY = 0.5,
): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width * fractionX, y: y + height * fractionY };
}

/** `points` lists every finger that is down, in a constant order. It is empty for an end or a cancel. */
export async function dispatchTouch(
  page: Page,
  type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
  points: Point[] = [],
): Promise<void> {
  const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
  await (
    await getSession(page)
  ).send('Input.dispatchTouchEvent', { type, touchPoints });
}

export async function dispatchTap(page: Page, points: Point[]): Promise<void> {
  await getSession(page);
  // Both events are queued together, so that a slow machine does not turn the tap into a press.
  await Promise.all([
    dispatchTouch(page, 'touchStart', points),
    dispatchTouch(page, 'touchEnd'),
  ]);
}

/** Taps with one finger per point. */
export async function tapPoints(page: Page, ...points: Point[]): Promise<void> {
  await dispatchTap(page, points);
  await waitForFrame(page);
}

async function longPressPoint(page: Page, point: Point): Promise<void> {
  await dispatchTouch(page, 'touchStart', [point]);
  await page.evaluate(
    delay => new Promise(resolve => setTimeout(resolve, delay)),
    LONG_PRESS_MS,
  );
  await dispatchTouch(page, 'touchEnd');
}

export async function longPressElement(locator: Locator): Promise<void> {
  await longPressPoint(locator.page(), await getElementPoint(locator));
}

export async function liftFingers(page: Page): Promise<void> {
  await page.waitForTimeout(REST_BEFORE_LIFT_MS);
  await dispatchTouch(page, 'touchEnd');
  await waitForFrame(page);
}

/** Moves one finger along each path. All paths have the same length. */
export async function dragAlongPaths(
  page: Page,
  ...paths: Point[][]
): Promise<void> {
  for (const index of paths[0].keys()) {
    await dispatchTouch(
      page,
      index === 0 ? 'touchStart' : 'touchMove',
      paths.map(path => path[index]),
    );
  }
  await liftFingers(page);
}

export function createLinePath(
  from: Point,
  to: Point,
  stepCount = DEFAULT_STEP_COUNT,
): Point[] {
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    interpolatePoint(from, to, index / stepCount),
  );
}

export function dragFinger(
  page: Page,
  from: Point,
  to: Point,
  stepCount?: number,
): Promise<void> {
  return dragAlongPaths(page, createLinePath(from, to, stepCount));
}

/** Changes the horizontal distance between two fingers on either side of `center`. */
export function pinchFingers(
  page: Page,
  { x, y }: Point,
  fromDistance: number,
  toDistance: number,
): Promise<void> {
  const paths = [-0.5, 0.5].map(side =>
    createLinePath(
      { x: x + side * fromDistance, y },
      { x: x + side * toDistance, y },
    ),
  );
  return dragAlongPaths(page, ...paths);
}

async function dispatchPen(
  page: Page,
  type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
  { x, y, pressure }: PenPoint,
): Promise<void> {
  await (
    await getSession(page)
  ).send('Input.dispatchMouseEvent', {
    type,
    x,
    y,
    force: pressure,
    pointerType: 'pen',
    button: 'left',
    buttons: type === 'mouseReleased' ? 0 : 1,
    clickCount: 1,
  });
}

export async function drawWithPen(
  page: Page,
  points: PenPoint[],
): Promise<void> {
  for (const [index, point] of points.entries()) {
    await dispatchPen(page, index === 0 ? 'mousePressed' : 'mouseMoved', point);
  }
  await dispatchPen(page, 'mouseReleased', points[points.length - 1]);
  await waitForFrame(page);
}
