import type { Frame } from '@playwright/test';
import axeCore from 'axe-core';

/** The global that `axeCore.source` defines in a frame. */
declare const axe: typeof axeCore;

/**
 * Returns the serious and critical violations of one document. Unlike AxeBuilder, this injects axe
 * only once, and does not skip a frame in which the injection takes more than a second.
 */
export async function findViolations(frame: Frame, ruleIds?: string[]): Promise<string[]> {
  if (!(await frame.evaluate(() => 'axe' in window))) {
    await frame.evaluate(axeCore.source);
  }
  return frame.evaluate(async (runOnly) => {
    const { violations } = await axe.run({
      runOnly,
      iframes: false,
      preload: false,
      resultTypes: ['violations'],
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
  }, ruleIds);
}
