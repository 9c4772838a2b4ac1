import {act, screen} from '@testing-library/react-native';
import {ScrollView, StyleSheet, Text, View} from 'react-native';
import {flushUpdates} from '../../../support/renderApp';

/**
 * Stands in for the phone's layout engine and scroll view, so that Legend List's native build runs
 * as it does on Fabric. Text is monospaced: a line has `LINE_WIDTH_EM / fontSize` characters.
 */
const VIEWPORT = {x: 0, y: 0, width: 390, height: 700};
const LINE_WIDTH_EM = 720;
const FOOTER_HEIGHT = 200;
const SETTLE_FRAME_COUNT = 12;
const FRAME_MS = 17;

// Legend List reads this global once, on load, to choose Fabric's synchronous measurement.
// A test must therefore import this module before it imports the app.
jest.mock('@legendapp/list/react-native', () => {
  globalThis.nativeFabricUIManager = {};
  const legendList = jest.requireActual('@legendapp/list/react-native');
  delete globalThis.nativeFabricUIManager;
  return legendList;
});

let scroll = {offset: 0, anchorTop: null, emittedOffset: 0, scrollView: null};

const getStyle = node => StyleSheet.flatten(node.props.style) ?? {};
const isRowText = node => node.props?.textBreakStrategy !== undefined;

/** Unlike `findAll`, it skips the spans of a row's text, which are most of the tree. */
function findNodes(root, predicate) {
  if (typeof root === 'string') {
    return [];
  }
  if (predicate(root)) {
    return [root];
  }
  return isRowText(root) ? [] : root.children.flatMap(child => findNodes(child, predicate));
}

const findRowText = root => findNodes(root, isRowText)[0];

const findList = () =>
  findNodes(screen.UNSAFE_root, node => node.props.testID === 'reader-list')[0];

const nodesByInstance = new WeakMap();

function findViewNode(instance) {
  if (!nodesByInstance.has(instance)) {
    findNodes(screen.UNSAFE_root, node => {
      if (node.type === View) {
        nodesByInstance.set(node.instance, node);
      }
      return false;
    });
  }
  return nodesByInstance.get(instance);
}

function findAncestorStyle(node, property) {
  return getStyle(node)[property] ?? findAncestorStyle(node.parent, property);
}

function measureRow(textNode) {
  const {fontSize, lineHeight} = getStyle(textNode);
  const {text} = textNode.props;
  const lineLength = Math.floor(LINE_WIDTH_EM / fontSize);
  const paddingTop = findAncestorStyle(textNode, 'paddingTop');
  const height = paddingTop + Math.ceil(text.length / lineLength) * lineHeight;
  return {text, lineLength, lineHeight, paddingTop, height};
}

function measureView(node) {
  const textNode = findRowText(node);
  if (textNode) {
    return measureRow(textNode).height;
  }
  const [header] = findNodes(node, child => getStyle(child).height !== undefined);
  const isFooter = node.findAllByType(Text).length > 0;
  return isFooter ? FOOTER_HEIGHT : header ? getStyle(header).height : 0;
}

function findScrollView() {
  const list = findList();
  return list && findNodes(list, node => node.type === ScrollView)[0];
}

/** Returns the scroll state after the native `maintainVisibleContentPosition` has had its effect. */
function syncScroll(scrollView = findScrollView()) {
  if (scrollView.instance !== scroll.scrollView) {
    const offset = scrollView.props.contentOffset?.y ?? 0;
    scroll = {offset, anchorTop: null, emittedOffset: 0, scrollView: scrollView.instance};
  }
  const anchor = findNodes(scrollView, node => getStyle(node).width === 0)[0];
  const anchorTop = getStyle(anchor).top;
  scroll.offset += anchorTop - (scroll.anchorTop ?? anchorTop);
  scroll.anchorTop = anchorTop;
  return scroll;
}

View.prototype.measure.mockImplementation(function measure(callback) {
  if (this instanceof ScrollView) {
    callback(0, 0, VIEWPORT.width, VIEWPORT.height);
  } else {
    callback(0, 0, VIEWPORT.width, measureView(findViewNode(this)));
  }
});
ScrollView.prototype.getScrollableNode.mockReturnValue(1);
ScrollView.prototype.scrollTo.mockImplementation(function scrollTo({y}) {
  if (this === findScrollView()?.instance) {
    syncScroll().offset = y;
  }
});

const getRowContainers = root =>
  findNodes(root, node => node.type === View && getStyle(node).position === 'absolute').filter(
    findRowText,
  );

function emitNativeEvents() {
  const list = findList();
  const scrollView = findScrollView();
  // The probe is also an absolutely positioned view around a row.
  for (const node of list ? getRowContainers(list) : []) {
    node.props.onLayout({nativeEvent: {layout: {...VIEWPORT, height: measureView(node)}}});
  }
  if (scrollView && syncScroll(scrollView).offset !== scroll.emittedOffset) {
    scroll.emittedOffset = scroll.offset;
    const contentOffset = {x: 0, y: scroll.offset};
    scrollView.props.onScroll({nativeEvent: {contentOffset, layoutMeasurement: VIEWPORT}});
  }
}

export async function settleLayout() {
  for (let frameIndex = 0; frameIndex < SETTLE_FRAME_COUNT; frameIndex += 1) {
    act(emitNativeEvents);
    await flushUpdates(FRAME_MS);
  }
}

export async function scrollBy(distance) {
  syncScroll().offset += distance;
  await settleLayout();
}

/** Returns the line of text at `lineOffset` lines below the top of the list, without Line focus. */
export function getVisibleLine(lineOffset = 0) {
  const {offset} = syncScroll();
  const lines = getRowContainers(findScrollView()).flatMap(container => {
    const {text, lineLength, lineHeight, paddingTop} = measureRow(findRowText(container));
    return Array.from({length: Math.ceil(text.length / lineLength)}, (_, index) => ({
      text: text.slice(index * lineLength, (index + 1) * lineLength),
      center: getStyle(container).top + paddingTop + (index + 0.5) * lineHeight,
    }));
  });
  const visibleLines = lines.filter(line => line.center > offset);
  return visibleLines.sort((first, second) => first.center - second.center)[lineOffset].text;
}
