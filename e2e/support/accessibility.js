import { AxeBuilder } from '@axe-core/playwright';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'searchbox', 'slider', 'switch', 'tab']
  .map((role) => `[role="${role}"]`)
  .join();

/** The axe-core rules for labels, roles and contrast. Its rules on document structure have no meaning on a phone. */
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-tab-name',
  'aria-toggle-field-name',
  'aria-valid-attr-value',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];

export async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withRules(ACCESSIBILITY_RULES).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
}

/** Lists the controls on screen that are narrower or shorter than a touch target. */
export function listSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            (control) =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} x ${control.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}
