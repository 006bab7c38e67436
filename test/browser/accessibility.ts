import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
/** react-native-web gives each Pressable a tabindex, with or without a role. */
const CONTROL_SELECTOR =
  '[tabindex="0"], button, input, textarea, [role="radio"], [role="slider"], [role="switch"]';

/** Describes each rendered control that lacks a role, a label or a target of 44 x 44. */
export async function listAccessibilityFaults(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        hasRole: element.matches('[role], input, textarea'),
        label: element.ariaLabel ?? element.innerText,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls
    .filter(
      ({ hasRole, label, width, height }) =>
        !hasRole || !label || Math.min(width, height) < MIN_TARGET_SIZE,
    )
    .map(control => JSON.stringify(control));
}
