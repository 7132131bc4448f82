/** Runs in the page. Reads each tree of flex boxes with its styles, sizes and text metrics. */
export function readLayoutTrees(styleNames) {
  const roots = [];
  const textNodes = [];
  const ruler = document.createElement('div');

  function cloneText(element, width) {
    const clone = ruler.appendChild(element.cloneNode(true));
    Object.assign(clone.style, { position: 'fixed', visibility: 'hidden', width });
    Object.assign(clone.style, { minWidth: 0, maxWidth: 'none', padding: 0 });
    return clone;
  }

  /** Unlike `getComputedStyle`, the style map keeps `auto` and percentages. */
  function readStyle(element) {
    const styles = element.computedStyleMap();
    const hasBorder = String(styles.get('border-top-style')) !== 'none';
    const readValue = (name) =>
      name.startsWith('border') && !hasBorder ? '0px' : String(styles.get(name));
    return Object.fromEntries(styleNames.map((name) => [name, readValue(name)]));
  }

  function readNodes(element, isInFlexBox) {
    const { display, position, paddingLeft, paddingRight, width } = getComputedStyle(element);
    const readChildren = (isFlexBox) =>
      [...element.children].flatMap((child) => readNodes(child, isFlexBox));
    if (display === 'none') return [];
    if (display === 'contents') return readChildren(isInFlexBox);

    const node = {
      label: element.ariaLabel ?? element.textContent.slice(0, 40),
      style: readStyle(element),
      width: element.offsetWidth ?? element.clientWidth,
      height: element.offsetHeight ?? element.clientHeight,
      isFlexBox: display === 'flex',
      children: readChildren(display === 'flex'),
    };
    if (element.matches('[dir=auto]:not(input)')) {
      const contentWidth = `calc(${width} - ${paddingLeft} - ${paddingRight} + 0.1px)`;
      textNodes.push([node, cloneText(element, 'max-content'), cloneText(element, contentWidth)]);
    }
    if (isInFlexBox && position !== 'fixed') return [node];
    if (node.isFlexBox) roots.push(node);
    return [];
  }

  readNodes(document.body, false);
  document.body.append(ruler);
  for (const [node, ...clones] of textNodes) {
    const [unwrapped, wrapped] = clones.map((clone) => clone.getBoundingClientRect().toJSON());
    node.text = { unwrapped, wrapped };
  }
  ruler.remove();
  // Playwright's own serialisation of a large object is far slower.
  return JSON.stringify(roots);
}
