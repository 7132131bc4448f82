import Yoga, {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout';

// In points. The engines round differently, and divide a row's spare width differently.
const HEIGHT_TOLERANCE = 4;
const WIDTH_TOLERANCE = 40;

const config = Yoga.Config.create();
// React Native's default. With it, a child that has `flexGrow` also grows an unsized parent.
config.setErrata(Errata.All);
config.setPointScaleFactor(0);

/** `undefined` for `auto`, `none` and `normal`. */
function parseLength(value) {
  if (value.endsWith('%')) return value;
  return value.endsWith('px') ? parseFloat(value) : undefined;
}

function parseKeyword(enumeration, value) {
  return enumeration[value.replace(/(?:^|-)(\w)/g, (_match, letter) => letter.toUpperCase())];
}

function setOverflow(node, value) {
  if (value === 'auto' || value === 'scroll') node.setOverflow(Overflow.Scroll);
}

const STYLE_SETTERS = {
  'flex-direction': (node, value) => node.setFlexDirection(parseKeyword(FlexDirection, value)),
  'flex-wrap': (node, value) => node.setFlexWrap(parseKeyword(Wrap, value) ?? Wrap.NoWrap),
  'flex-grow': (node, value) => node.setFlexGrow(Number(value)),
  'flex-shrink': (node, value) => node.setFlexShrink(Number(value)),
  // `flex: 1` means a basis of 0% in CSS, and of 0 pt in Yoga.
  'flex-basis': (node, value) => node.setFlexBasis(value === '0%' ? 0 : parseLength(value)),
  'align-items': (node, value) => node.setAlignItems(parseKeyword(Align, value) ?? Align.Stretch),
  'align-self': (node, value) => node.setAlignSelf(parseKeyword(Align, value)),
  'justify-content': (node, value) =>
    node.setJustifyContent(parseKeyword(Justify, value) ?? Justify.FlexStart),
  position: (node, value) => value === 'absolute' && node.setPositionType(PositionType.Absolute),
  'overflow-x': setOverflow,
  'overflow-y': setOverflow,
  width: (node, value) => node.setWidth(parseLength(value)),
  height: (node, value) => node.setHeight(parseLength(value)),
  'min-width': (node, value) => node.setMinWidth(parseLength(value) || undefined),
  'min-height': (node, value) => node.setMinHeight(parseLength(value) || undefined),
  'max-width': (node, value) => node.setMaxWidth(parseLength(value)),
  'max-height': (node, value) => node.setMaxHeight(parseLength(value)),
  'row-gap': (node, value) => node.setGap(Gutter.Row, parseLength(value)),
  'column-gap': (node, value) => node.setGap(Gutter.Column, parseLength(value)),
};
for (const side of ['top', 'right', 'bottom', 'left']) {
  const edge = parseKeyword(Edge, side);
  Object.assign(STYLE_SETTERS, {
    [side]: (node, value) => node.setPosition(edge, parseLength(value)),
    [`margin-${side}`]: (node, value) => node.setMargin(edge, parseLength(value)),
    [`padding-${side}`]: (node, value) => node.setPadding(edge, parseLength(value)),
    [`border-${side}-width`]: (node, value) => node.setBorder(edge, parseLength(value)),
  });
}

export const STYLE_NAMES = Object.keys(STYLE_SETTERS);

/** Exact at the width that the browser chose and without wrapping, and an estimate otherwise. */
function measureText({ unwrapped, wrapped }, maxWidth) {
  if (!(maxWidth < unwrapped.width - 0.5)) {
    return unwrapped;
  }
  const isBrowserWidth = Math.abs(maxWidth - wrapped.width) < 1;
  const lineCount = Math.ceil(unwrapped.width / Math.max(1, maxWidth));
  return {
    width: maxWidth,
    height: isBrowserWidth ? wrapped.height : lineCount * unwrapped.height,
  };
}

function createYogaNode(box) {
  const node = Yoga.Node.create(config);
  Object.entries(STYLE_SETTERS).forEach(([name, setStyle]) => setStyle(node, box.style[name]));
  if (box.text) {
    node.setMeasureFunc((maxWidth) => measureText(box.text, maxWidth));
  } else if (!box.isFlexBox) {
    node.setWidth(box.width);
    node.setHeight(box.height);
  }
  box.children.forEach((child, index) => node.insertChild(createYogaNode(child), index));
  return node;
}

/** Only the innermost boxes that differ, since their ancestors differ because of them. */
function listDifferences(box, node) {
  const childDifferences = box.children.flatMap((child, index) =>
    listDifferences(child, node.getChild(index)),
  );
  const width = Math.round(node.getComputedWidth());
  const height = Math.round(node.getComputedHeight());
  const isDifferent =
    Math.abs(width - box.width) > WIDTH_TOLERANCE ||
    Math.abs(height - box.height) > HEIGHT_TOLERANCE;
  return childDifferences.length === 0 && isDifferent
    ? [`${width}×${height} in Yoga, ${box.width}×${box.height} in CSS: ${box.label}`]
    : childDifferences;
}

/** Lays out a tree from `readLayoutTrees` as a phone would, and lists boxes that get another size. */
export function findYogaDifferences(root) {
  const node = createYogaNode(root);
  node.setWidth(root.width);
  node.setHeight(root.height);
  node.calculateLayout(root.width, root.height);
  const differences = listDifferences(root, node);
  node.freeRecursive();
  return differences;
}
