/**
 * Lists clipped, overlapping, unreachable and undersized elements of the visible screen. It runs in
 * the page, so it can use nothing from its module.
 */
export function findLayoutFaults({ allowsBrokenWords }: { allowsBrokenWords: boolean }) {
  const MIN_TARGET_SIZE = 48;
  const MIN_FONT_SIZE = 16;
  const MIN_SCROLL_AREA_HEIGHT = 160;
  const TOLERANCE = 1.5;
  const CONTROLS =
    'input, textarea, [role=button], [role=link], [role=radio], [role=checkbox], [role=tab], [role=switch]';

  type Box = Pick<DOMRect, 'left' | 'right' | 'top' | 'bottom'>;
  const faults = new Set<string>();
  const getName = (element: Element) =>
    `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
  const listAncestors = (element: Element): Element[] =>
    element.parentElement ? [element.parentElement, ...listAncestors(element.parentElement)] : [];
  const findScrollArea = (element: Element) =>
    listAncestors(element).find((ancestor) => getComputedStyle(ancestor).overflowY === 'auto');
  const isCoveredScreen = (element: Element) =>
    element.ariaHidden === 'true' && element.clientWidth === innerWidth;
  const listTextNodes = (element: Element) =>
    [...element.childNodes].filter(
      (node): node is Text => node instanceof Text && node.data.trim() !== '',
    );

  function getTextBox(element: Element): Box {
    const range = new Range();
    range.selectNodeContents(element);
    const glyphs = range.getBoundingClientRect();
    const { top, bottom, right } = element.getBoundingClientRect();
    // A space at the end of a wrapped line extends past the element without being drawn.
    return { left: glyphs.left, right: Math.min(glyphs.right, right), top, bottom };
  }

  function checkContainment(element: Element, box: Box) {
    const scrollArea = findScrollArea(element);
    if (
      scrollArea &&
      scrollArea.clientHeight < Math.min(scrollArea.scrollHeight, MIN_SCROLL_AREA_HEIGHT)
    ) {
      faults.add(`The scroll area is ${scrollArea.clientHeight} px high`);
    }
    const clipBoxes = listAncestors(element)
      .filter(
        (ancestor) => root.contains(ancestor) && getComputedStyle(ancestor).overflowX === 'hidden',
      )
      .map((ancestor) => ({
        clip: ancestor.getBoundingClientRect(),
        scrolls: ancestor.contains(scrollArea ?? null),
      }));
    for (const { clip, scrolls } of [
      ...clipBoxes,
      { clip: new DOMRect(0, 0, innerWidth, innerHeight), scrolls: Boolean(scrollArea) },
    ]) {
      const overflows = [
        clip.left - box.left,
        box.right - clip.right,
        ...(scrolls ? [] : [clip.top - box.top, box.bottom - clip.bottom]),
      ];
      if (Math.max(...overflows) > TOLERANCE)
        faults.add(`${getName(element)} is clipped or out of reach`);
    }
  }

  function checkPlacement(elements: Element[], getBox: (element: Element) => Box) {
    const items = elements.map((element) => ({
      element,
      box: getBox(element),
      scrollArea: findScrollArea(element),
    }));
    items.forEach((a, index) => {
      checkContainment(a.element, a.box);
      for (const b of items.slice(index + 1)) {
        if (a.scrollArea !== b.scrollArea || a.element.contains(b.element)) continue;
        const width = Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left);
        const height = Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top);
        if (Math.min(width, height) > TOLERANCE)
          faults.add(`${getName(a.element)} overlaps ${getName(b.element)}`);
      }
    });
  }

  function checkText(element: Element) {
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    const isTabLabel = element.closest('[role=tab]') !== null;
    if (fontSize < MIN_FONT_SIZE && !isTabLabel)
      faults.add(`${getName(element)} has ${fontSize} px text`);
    if (element.scrollHeight - element.clientHeight > fontSize / 2)
      faults.add(`${getName(element)} is taller than its box`);
    if (allowsBrokenWords && !isTabLabel) return;

    for (const node of listTextNodes(element).filter(({ data }) => !data.startsWith('https:'))) {
      for (const { 0: word, index } of node.data.matchAll(/\w+/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (range.getClientRects().length > 1)
          faults.add(`The word "${word}" is split across lines`);
      }
    }
  }

  const root = document.querySelector('[aria-modal]') ?? document.body;
  const elements = [...root.querySelectorAll(':not(svg *, noscript, script)')].filter(
    (element) => element.checkVisibility() && !listAncestors(element).some(isCoveredScreen),
  );
  const texts = elements.filter(
    (element) => !element.matches('textarea') && listTextNodes(element).length > 0,
  );
  const controls = elements.filter((element) => element.matches(CONTROLS));

  if (texts.length === 0 || controls.length === 0)
    faults.add('The screen has no text or no control');
  texts.forEach(checkText);
  checkPlacement(texts, getTextBox);
  checkPlacement(controls, (element) => element.getBoundingClientRect());
  for (const control of controls) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE)
      faults.add(`${getName(control)} is ${width} by ${height} px`);
  }
  return [...faults];
}
