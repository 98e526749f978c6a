import axe from 'axe-core';
import type { Page } from 'playwright-core';

const MIN_TARGET_SIZE = 44;

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** The serious and critical findings of axe. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
}

export function findSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate((minSize) => {
    const selector =
      'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]';
    return [...document.querySelectorAll(selector)].flatMap((element) => {
      const { width, height } = element.getBoundingClientRect();
      const isSmall = width > 0 && Math.round(Math.min(width, height)) < minSize;
      return isSmall ? [`${element.ariaLabel ?? element.textContent}: ${width} × ${height}`] : [];
    });
  }, MIN_TARGET_SIZE);
}

/** Text that is wider than its own box or its parent's, apart from text that ends in an ellipsis. */
export function findOverflowingText(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir]:not(input, textarea)')].flatMap((element) => {
      const box = element.getBoundingClientRect();
      const parentBox = element.parentElement?.getBoundingClientRect() ?? box;
      const isCutOff = element.scrollWidth > element.clientWidth + 1;
      const hasEllipsis =
        getComputedStyle(element).textOverflow === 'ellipsis' && !element.closest('[role=img]');
      const isOverflowing = (isCutOff && !hasEllipsis) || box.right > parentBox.right + 1;
      return box.width > 0 && isOverflowing ? [element.textContent ?? ''] : [];
    }),
  );
}
