/** Runs in the page. Describes each visible text that is cut off, off screen or broken mid-word. */
export function findTextFaults() {
  const faults = [];
  const walker = document.createTreeWalker(document.querySelector('main'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (!element.checkVisibility()) continue;
    if (
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 4
    ) {
      faults.push(`clipped: ${node.data}`);
    }

    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rectangles = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (new Set(rectangles.map(({ top }) => top)).size > 1) faults.push(`broken: ${word}`);
      if (rectangles.some(({ left, right }) => left < 0 || right > innerWidth)) {
        faults.push(`off screen: ${word}`);
      }
    }
  }
  return faults;
}

/** Runs in the page. Names each control under 44 points. A switch's target is its whole card. */
export function findSmallTargets() {
  return [
    ...document.querySelectorAll(
      'main :is(button, input, [role=button], [role=radio], [role=tab])',
    ),
  ]
    .filter((control) => control.checkVisibility() && control.role !== 'switch')
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`);
}
