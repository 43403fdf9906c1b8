// Playwright runs each function in the page, so none may refer to anything outside itself.

/**
 * Enlarges text as a phone's text size setting does. A browser ignores `allowFontScaling` and
 * `maxFontSizeMultiplier`, so they are read from the React element that rendered each node.
 */
function setFontScale(fontScale) {
  const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] > span, input, textarea, select';

  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey].return;
    for (; typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const styleSheet = document.head.appendChild(document.createElement('style'));
  const styledElements = new WeakSet();
  const ruleIds = new Set();

  function scaleNewElements() {
    const elements = [...document.querySelectorAll(TEXT_SELECTOR)].filter(
      (element) => !styledElements.has(element) && getScale(element) !== 1,
    );
    for (const element of elements) delete element.dataset.textSize;
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [fontSize, lineHeight].map((size) => parseFloat(size) * getScale(element));
    });
    elements.forEach((element, index) => {
      const [fontSize, lineHeight] = sizes[index];
      const ruleId = `${fontSize}/${lineHeight}`;
      styledElements.add(element);
      element.dataset.textSize = ruleId;
      if (ruleIds.has(ruleId)) return;
      ruleIds.add(ruleId);
      styleSheet.sheet.insertRule(`[data-text-size="${ruleId}"] {
        font-size: ${fontSize}px !important;
        line-height: ${lineHeight ? `${lineHeight}px` : 'normal'} !important;
      }`);
    });
  }

  const observer = new MutationObserver(scaleNewElements);
  window.resetFontScale?.();
  window.resetFontScale = () => {
    observer.disconnect();
    styleSheet.remove();
  };
  if (fontScale !== 1) {
    scaleNewElements();
    observer.observe(document.body, { childList: true, subtree: true });
  }
  document.documentElement.style.fontSize = `${fontScale * 100}%`;
  window.visualViewport.dispatchEvent(new Event('resize'));
}

/** Resolves once the DOM has not changed for six frames, or after 30 frames of animation. */
async function waitForLayout() {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  for (let frame = 0; frame < 30 && stableFrameCount < 6; frame += 1) {
    stableFrameCount += 1;
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

/** Returns how many pixels of the top layer's content are scrolled out of view. */
function measureHiddenHeight() {
  const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const hiddenHeights = [...layer.querySelectorAll('div')]
    .filter((element) => element.scrollHeight > element.clientHeight)
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

/** Lists split words, words that run off the screen, clipped placeholders and small targets. */
function findLayoutProblems() {
  const MIN_TARGET_SIZE = 48;
  // Longer words, and addresses, may have to break.
  const WORD_PATTERN = /(?<!\S)[\p{L}\d]{2,13}(?=[.,:]?(\s|$))/gu;
  const problems = new Set();
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const isInHorizontalList = (element) =>
    Boolean(element) &&
    (getComputedStyle(element).overflowX === 'auto' || isInHorizontalList(element.parentElement));

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!isShown(node.parentElement)) continue;
    const isTruncated = getComputedStyle(node.parentElement).textOverflow === 'ellipsis';
    for (const { 0: word, index } of isTruncated ? [] : node.data.matchAll(WORD_PATTERN)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = range.getClientRects();
      if (boxes.length > 1) problems.add(`"${word}" is split across lines`);
      if (boxes[0]?.right > window.innerWidth && !isInHorizontalList(node.parentElement)) {
        problems.add(`"${word}" runs off the screen`);
      }
    }
  }

  const canvas = document.createElement('canvas').getContext('2d');
  for (const input of [...document.querySelectorAll('input:placeholder-shown')].filter(isShown)) {
    const { fontWeight, fontSize, fontFamily } = getComputedStyle(input);
    canvas.font = `${fontWeight} ${fontSize} ${fontFamily}`;
    if (canvas.measureText(input.placeholder).width > input.clientWidth) {
      problems.add(`the placeholder "${input.placeholder}" is clipped`);
    }
  }

  const targets = document.querySelectorAll('button, [role=radio], [role=checkbox], [role=tab]');
  for (const target of [...targets].filter(isShown)) {
    const { width, height } = target.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      problems.add(`"${target.ariaLabel ?? target.textContent}" is ${width} by ${height} dp`);
    }
  }
  return [...problems];
}

module.exports = { findLayoutProblems, measureHiddenHeight, setFontScale, waitForLayout };
