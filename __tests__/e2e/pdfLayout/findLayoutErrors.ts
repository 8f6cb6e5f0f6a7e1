/**
 * Runs in the browser. Checks that boxes nest and that siblings are disjoint, from the page down to
 * the glyphs of each line, which rules out both overflow and overlap.
 */
export function findLayoutErrors(): string[] {
  const TOLERANCE_PX = 0.6;
  const errors: string[] = [];

  function checkContainment(element: Element, inner: DOMRect, outer: DOMRect) {
    const excessPx = Math.max(
      outer.left - inner.left,
      inner.right - outer.right,
      outer.top - inner.top,
      inner.bottom - outer.bottom,
    );
    if (excessPx > TOLERANCE_PX) {
      errors.push(`${excessPx.toFixed(1)} px overflow: ${element.outerHTML.slice(0, 160)}`);
    }
  }

  function checkDisjointness(elements: Element[]) {
    const boxes = elements.map((element) => element.getBoundingClientRect());
    boxes.forEach((box, index) => {
      const hasOverlap = boxes.slice(0, index).some((other) => {
        const widthPx = Math.min(box.right, other.right) - Math.max(box.left, other.left);
        const heightPx = Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top);
        return Math.min(widthPx, heightPx) > TOLERANCE_PX;
      });
      if (hasOverlap) errors.push(`overlap: ${elements[index].outerHTML.slice(0, 160)}`);
    });
  }

  function checkLine(line: Element, box: DOMRect) {
    const range = document.createRange();
    range.selectNodeContents(line);
    const { left, width, height } = range.getBoundingClientRect();
    if (width > 0) checkContainment(line, new DOMRect(left, box.top, width, 0), box);
    if (height > 1.6 * box.height) errors.push(`extra line: ${line.outerHTML.slice(0, 160)}`);
  }

  function checkElement(element: Element) {
    const box = element.getBoundingClientRect();
    if (element.matches('p')) return checkLine(element, box);
    const children = [...element.children].filter((child) => !child.matches('.watermark, path'));
    for (const child of children) {
      const childBox = child.getBoundingClientRect();
      if (childBox.width * childBox.height > 0) checkContainment(child, childBox, box);
      checkElement(child);
    }
    checkDisjointness(children);
  }

  document.querySelectorAll('.page').forEach(checkElement);
  return errors;
}
