// These functions run in the page, so each must be self-contained.

export function isUncovered(element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  return document.elementFromPoint(x + width / 2, y + height / 2) === element;
}

export function findSmallTargets() {
  const selector =
    'select, input:not([role=switch]), ' +
    ['button', 'radio', 'checkbox', 'tab', 'slider'].map((role) => `[role=${role}]`).join();
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44)
    .map((element) => `target under 44 pt: ${element.ariaLabel ?? element.textContent}`);
}

/** Scales text as a phone does, but for icons and for text that sets `maxFontSizeMultiplier`. */
export function scaleText(scale) {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey];
    while (fiber.type?.displayName !== 'Text') {
      fiber = fiber.return;
    }
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = fiber.memoizedProps;
    return allowFontScaling ? maxFontSizeMultiplier : 1;
  }
  const elements = [...document.querySelectorAll('[dir=auto]:not(input)')];
  for (const element of elements) {
    element.dataset.fontSize ??= parseFloat(getComputedStyle(element).fontSize);
  }
  for (const element of elements) {
    element.style.fontSize = `${element.dataset.fontSize * Math.min(scale, getMaxScale(element))}px`;
  }
}

export function findClippedText() {
  function isClipped(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const text = range.getBoundingClientRect();
    const scrolls = { x: false, y: false };
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const box = parent.getBoundingClientRect();
      scrolls.x ||= ['auto', 'scroll'].includes(overflowX);
      scrolls.y ||= ['auto', 'scroll'].includes(overflowY);
      const exceedsX = text.left < box.left - 1 || text.right > box.right + 1;
      const exceedsY = text.top < box.top - 1 || text.bottom > box.bottom + 1;
      if (
        (overflowX === 'hidden' && exceedsX && !scrolls.x) ||
        (overflowY === 'hidden' && exceedsY && !scrolls.y)
      ) {
        return true;
      }
    }
    return false;
  }
  return (
    [...document.querySelectorAll('[dir=auto]')]
      .filter(
        (element) => element.textContent && element.checkVisibility({ visibilityProperty: true }),
      )
      // A long file name ends in an ellipsis on purpose.
      .filter((element) => getComputedStyle(element).textOverflow !== 'ellipsis')
      .filter(isClipped)
      .map((element) => `clipped text: ${element.textContent}`)
  );
}
