import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../../src/design-system/tokens';

/** The roles that React Native passes on to both VoiceOver and TalkBack. */
const CONTROL_ROLES = ['button', 'switch', 'radio', 'adjustable'];
const CHECKABLE_ROLES = ['switch', 'radio'];
const GESTURE_BUTTON_TYPE = 'RNGestureHandlerButton';

const getRole = ({props}) => props.role ?? props.accessibilityRole;
const getText = node => {
  if (typeof node === 'string') {
    return node;
  }
  return node.props['aria-hidden'] ? '' : node.children.map(getText).join('');
};

/** Only React Native's own components translate `aria-label`. */
function getLabel(node) {
  const ariaLabel = node.type === GESTURE_BUTTON_TYPE ? undefined : node.props['aria-label'];
  return node.props.accessibilityLabel ?? ariaLabel ?? getText(node);
}

const isControl = ({type, props}) =>
  ['TextInput', GESTURE_BUTTON_TYPE].includes(type) ||
  (typeof type === 'string' && Boolean(props.onClick ?? props.onAccessibilityAction));

/** A paragraph is pressable, but a screen reader must present it as text. */
const isDocumentText = node => node.findAll(({props}) => /^block-/.test(props.testID)).length > 0;

function hasMinimumSize(node) {
  const style = StyleSheet.flatten(node.props.style) ?? {};
  const fillsParent = style.position === 'absolute' && style.top === 0 && style.bottom === 0;
  const isStretched = node.type === 'TextInput' || Boolean(style.flex ?? style.flexGrow);
  const width = isStretched ? Infinity : Math.max(style.width ?? 0, style.minWidth ?? 0);
  const height = Math.max(style.height ?? 0, style.minHeight ?? 0);
  return fillsParent || Math.min(width, height) >= MIN_TOUCH_SIZE;
}

function isAdjustable({props}) {
  const actionNames = props.accessibilityActions?.map(action => action.name) ?? [];
  return (
    actionNames.includes('increment') &&
    actionNames.includes('decrement') &&
    Boolean(props['aria-valuetext'])
  );
}

const RULES = {
  role: node => node.type === 'TextInput' || CONTROL_ROLES.includes(getRole(node)),
  label: node => getLabel(node).trim() !== '',
  state: node =>
    !CHECKABLE_ROLES.includes(getRole(node)) ||
    node.props.accessibilityState?.checked !== undefined,
  size: hasMinimumSize,
  adjustment: node => getRole(node) !== 'adjustable' || isAdjustable(node),
};

/** Returns `<rule>: <label>` for each rule that a control on screen breaks. */
export function findViolations() {
  const controls = screen.UNSAFE_root.findAll(isControl).filter(
    node => !isHiddenFromAccessibility(node) && !isDocumentText(node),
  );
  if (controls.length === 0) {
    throw new Error('The screen has no control to check');
  }
  return controls.flatMap(node =>
    Object.entries(RULES)
      .filter(([, isSatisfied]) => !isSatisfied(node))
      .map(([ruleName]) => `${ruleName}: ${getLabel(node)}`),
  );
}
