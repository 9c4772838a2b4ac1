import {render} from '@testing-library/react-native';
import {Pressable} from 'react-native';
import {GestureHandlerRootView, Pressable as GesturePressable} from 'react-native-gesture-handler';
import {findViolations} from './support/findViolations';

const VALID_PROPS = {role: 'button', 'aria-label': 'Go', style: {width: 44, height: 44}};

test.each([
  ['role: Go', {role: undefined}],
  ['label: ', {'aria-label': undefined}],
  ['state: Go', {role: 'switch'}],
  ['size: Go', {style: {width: 44, height: 40}}],
  ['adjustment: Go', {role: undefined, accessibilityRole: 'adjustable'}],
])('reports "%s"', (violation, props) => {
  render(<Pressable {...VALID_PROPS} {...props} />);
  expect(findViolations()).toEqual([violation]);
});

test("reports the aria-label that gesture-handler's Pressable drops", () => {
  render(
    <GestureHandlerRootView>
      <GesturePressable {...VALID_PROPS} />
    </GestureHandlerRootView>,
  );
  expect(findViolations()).toEqual(['label: ']);
});
