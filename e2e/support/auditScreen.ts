import axe from 'axe-core';

import {sizes} from '../../src/constants/theme';

/** The rules that hold for a native screen too. Those about HTML documents, such as landmarks, do not. */
const AXE_RULES = ['color-contrast', 'button-name', 'aria-command-name', 'label', 'aria-progressbar-name'];

/** Runs in the page. A name that users entered may be truncated; a short label or a figure may not. */
function findLayoutFaults(root, minTargetSize) {
  const MAX_LABEL_LENGTH = 20;
  const selectVisible = selector =>
    [...root.querySelectorAll(selector)].filter(
      element => element.checkVisibility({opacityProperty: true}) && !element.closest('[aria-hidden="true"]'),
    );
  const getName = element => element.getAttribute('aria-label') ?? element.textContent;
  const isTooSmall = element => {
    const {width, height} = element.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < minTargetSize;
  };
  const isTruncated = element =>
    element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 4;
  const isBrokenFigure = element =>
    /^[−+]?\$?[\d,.]+$/.test(element.textContent) &&
    element.clientHeight >= 2 * parseFloat(getComputedStyle(element).lineHeight);
  const hasBareText = element =>
    !element.closest('[dir="auto"]') && [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE);
  const context = document.createElement('canvas').getContext('2d');
  const isPlaceholderTruncated = input => {
    const {fontSize, fontFamily, paddingLeft, paddingRight} = getComputedStyle(input);
    context.font = `${fontSize} ${fontFamily}`;
    const textWidth = context.measureText(input.placeholder).width;
    return textWidth > input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
  };
  return [
    ...selectVisible(
      '[role="button"], [role="link"], [role="tab"], [role="menuitem"], [role="switch"], [role="checkbox"], input',
    )
      .filter(isTooSmall)
      .map(element => `touch target under ${minTargetSize}: ${getName(element)}`),
    ...selectVisible('[dir="auto"]:not(input, textarea)')
      .filter(element => /^.\w/.test(element.textContent) && element.textContent.length <= MAX_LABEL_LENGTH)
      .filter(isTruncated)
      .map(element => `truncated text: ${element.textContent}`),
    ...selectVisible('div[dir="auto"]')
      .filter(isBrokenFigure)
      .map(element => `figure on two lines: ${element.textContent}`),
    ...selectVisible('div, button')
      .filter(hasBareText)
      .map(element => `string outside a Text, which throws on a device: ${element.textContent}`),
    ...selectVisible('input:placeholder-shown')
      .filter(isPlaceholderTruncated)
      .map(input => `truncated placeholder: ${input.placeholder}`),
  ];
}

/** Returns the faults of contrast, labels, touch targets and truncation under the locator `root`. */
export async function auditScreen(root) {
  if (await root.evaluate(() => !window.axe)) {
    await root.page().addScriptTag({content: axe.source});
  }
  const {violations} = await root.evaluate((element, runOnly) => window.axe.run(element, {runOnly}), AXE_RULES);
  const axeFaults = violations.flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html.slice(-120)}`));
  return [...new Set([...axeFaults, ...(await root.evaluate(findLayoutFaults, sizes.touchTarget))])];
}
