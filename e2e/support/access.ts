import { expect } from '@playwright/test';
import axe from 'axe-core';

import { enlargeText, inFront } from './app';
import { untilDrawn } from './navigation';

/** Runs in the page: controls that are too small, and text that is cut off, split or runs past the screen. */
function layoutFaults() {
  const faults = [];
  const name = (element) => (element.getAttribute('aria-label') ?? element.textContent).slice(0, 50);
  const live = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => !element.closest('[inert]') && element.checkVisibility(),
    );

  for (const control of live(
    '[role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], input:not([type=file]), textarea',
  )) {
    const { width, height } = control.getBoundingClientRect();
    const leastHeight = control.dataset.testid?.startsWith('key-') ? 56 : 48;
    if (width < 48 - 0.5 || height < leastHeight - 0.5)
      faults.push(`${name(control)}: ${width} by ${height}`);
  }
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  for (const text of live('[dir=auto]')) {
    const { left, right } = text.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(text))
      faults.push(`${name(text)}: off the screen`);
    // A one-line input scrolls with its caret, and a title ends a long name with an ellipsis.
    if (!text.matches('input, h1') && text.clientWidth && text.scrollWidth > text.clientWidth + 2)
      faults.push(`${name(text)}: cut off`);
    // An email address, or a word longer than any of the app's own, may have to break.
    for (const node of text.childNodes) {
      for (const { 0: word, index } of node.data?.matchAll(/(?<!\S)[A-Za-z]{2,12}(?=[.,:]?(?!\S))/g) ?? []) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lines = new Set([...range.getClientRects()].filter((box) => box.width).map((box) => box.top));
        if (lines.size > 1) faults.push(`${name(text)}: "${word}" is split`);
      }
    }
  }
  return faults;
}

/** What is in front passes axe, with 7:1 contrast, and has glove-sized controls and no clipped text. */
export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  await untilDrawn(page);
  const violations = await page.evaluate(async () => {
    await document.fonts.ready;
    const results = await window.axe.run({
      iframes: false,
      elementRef: true,
      resultTypes: ['violations'],
      // No icon here is a ligature, so axe need not guess at them and leave words out.
      checks: { 'label-content-name-mismatch': { options: { occurrenceThreshold: 0 } } },
      rules: { 'color-contrast-enhanced': { enabled: true } },
    });
    // Where a list's edge cuts across a row, axe compares its label with only the words that are in sight.
    function isCutAcross(element) {
      const { top, bottom } = element.getBoundingClientRect();
      for (let list = element.parentElement; list; list = list.parentElement) {
        const edges = list.getBoundingClientRect();
        if (getComputedStyle(list).overflowY === 'auto' && (top < edges.top || bottom > edges.bottom))
          return true;
      }
      return false;
    }
    return results.violations.flatMap(({ id, nodes }) =>
      nodes
        .filter(({ element }) => id !== 'label-content-name-mismatch' || !isCutAcross(element))
        .map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
    );
  });
  expect([...violations, ...(await page.evaluate(layoutFaults))]).toEqual([]);
}

/** Runs in the page: the share of a screen's height that its bar and footer leave, with a passing notice counted in. */
function roomLeft() {
  const front = [...document.querySelectorAll('[role=main], [role=dialog]')].findLast((each) =>
    each.checkVisibility(),
  );
  if (front.role === 'dialog') return 1;
  const scrolls = (element) => element.matches('iframe') || getComputedStyle(element).overflowY === 'auto';
  const content = [...front.querySelectorAll('*')].find(scrolls);
  const notice = front.querySelector('[role=status]:has([aria-label=Dismiss])');
  return (content.clientHeight + (notice?.clientHeight ?? 0)) / innerHeight;
}

export const expectRoomForContent = async (page) =>
  expect(await page.evaluate(roomLeft)).toBeGreaterThan(0.3);

export const DEVICES = {
  'at 320 px': { width: 320, height: 568 },
  'at 320 px with 200% text': { width: 320, height: 568, scale: 2 },
  'on a tablet': { width: 768, height: 1024, turns: true },
};

/** For a state that takes two devices to reach, and outlasts a restart. The page ends as it began. */
export async function expectAccessibleOnEachDevice(page, testID) {
  for (const { width, height, scale = 1 } of [...Object.values(DEVICES), page.viewportSize()]) {
    await page.setViewportSize({ width, height });
    await enlargeText(page, scale);
    await page.reload();
    await inFront(page, testID).waitFor();
    await expectAccessible(page);
  }
}
