/** Describes each layout defect on screen. It runs in the page, so it uses nothing outside itself. */
export function findLayoutDefects(): string[] {
  const MIN_TOUCH_TARGET = 48;
  const TOLERANCE = 1;
  const CONTROL_SELECTOR =
    'button, input, [tabindex="0"]:not(:empty), [role="button"], [role="switch"], [role="checkbox"], [role="radio"], [role="link"]';

  const isExposed = (element: Element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');

  function isOverflowing(element: Element, { left, right }: DOMRect) {
    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      const { display, transform } = getComputedStyle(ancestor);
      const isSwipedAside = new DOMMatrix(transform).m41 !== 0;
      if (isSwipedAside) {
        return false;
      }
      const bounds = ancestor.getBoundingClientRect();
      const hasBox = display !== 'contents';
      // The track of a horizontal pager is narrower than its pages.
      const isPagerTrack = ancestor.parentElement?.scrollLeft;
      if (
        hasBox &&
        !isPagerTrack &&
        (left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE)
      ) {
        return true;
      }
    }
    return false;
  }

  function isPlaceholderClipped(control: Element) {
    if (!(control instanceof HTMLInputElement) || control.value !== '') {
      return false;
    }
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(control);
    const context = document.createElement('canvas').getContext('2d')!;
    context.font = `${fontSize} ${fontFamily}`;
    const freeWidth = control.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return context.measureText(control.placeholder).width > freeWidth;
  }

  function checkControl(control: Element) {
    const bounds = control.getBoundingClientRect();
    const [width, height] = [bounds.width, bounds.height].map(Math.round);
    const name = control.ariaLabel ?? control.textContent;
    return [
      Math.min(width, height) < MIN_TOUCH_TARGET && `touch target "${name}" is ${width}x${height}`,
      isOverflowing(control, bounds) && `control "${name}" overflows horizontally`,
      isPlaceholderClipped(control) && `placeholder of "${name}" is clipped`,
    ];
  }

  function checkWords(element: Element, node: Node) {
    // A host name or an IPv6 address can be longer than any line.
    const canBreakAnywhere = getComputedStyle(element).fontFamily.includes('Mono');
    return [...node.textContent!.matchAll(/[\p{L}\d]+/gu)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      // Chromium counts the hyphen that it draws for a soft hyphen as part of the next character.
      range.setStart(node, node.textContent![index - 1] === '\u00AD' ? index + 1 : index);
      range.setEnd(node, index + word.length);
      return [
        isOverflowing(element, range.getBoundingClientRect()) &&
          `text "${node.textContent}" overflows horizontally`,
        !canBreakAnywhere &&
          range.getClientRects().length > 1 &&
          `word "${word}" breaks across lines`,
      ];
    });
  }

  function checkText(element: Element) {
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    const isClipped =
      textNodes.length > 0 &&
      getComputedStyle(element).overflowY !== 'visible' &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + TOLERANCE);
    return isClipped
      ? [`text "${element.textContent}" is clipped`]
      : textNodes.flatMap((node) => checkWords(element, node));
  }

  const defects = [
    ...[...document.body.querySelectorAll(CONTROL_SELECTOR)]
      .filter(isExposed)
      .flatMap(checkControl),
    ...[...document.body.querySelectorAll('*')].filter(isExposed).flatMap(checkText),
  ];
  return [...new Set(defects.filter((defect) => defect !== false))];
}
