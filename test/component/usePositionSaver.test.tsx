import {NavigationContext} from '@react-navigation/native';
import {renderHook} from '@testing-library/react-native';
import {usePositionSaver} from '../../src/component/hooks/usePositionSaver';
import {AppContext} from '../../src/store/AppContext';
import {createTestServices} from '../support/createTestServices';

function renderSaver() {
  const savedWordIndexes = [];
  const savePosition = async (_documentId, {wordIndex}) => savedWordIndexes.push(wordIndex);
  const context = {
    services: createTestServices(),
    stores: {library: {getState: () => ({savePosition})}},
  };
  const navigation = {addListener: () => () => {}};
  const wrapper = ({children}) => (
    <AppContext value={context}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </AppContext>
  );
  return {savedWordIndexes, ...renderHook(() => usePositionSaver('id'), {wrapper})};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the position is saved at most once a second', () => {
  const {result, savedWordIndexes} = renderSaver();
  for (let wordIndex = 0; wordIndex < 25; wordIndex += 1) {
    result.current({blockIndex: 0, wordIndex});
    jest.advanceTimersByTime(100);
  }
  expect(savedWordIndexes).toHaveLength(3);
});

test('leaving the screen saves the last position at once', () => {
  const {result, savedWordIndexes, unmount} = renderSaver();
  [1, 2, 3].forEach(wordIndex => result.current({blockIndex: 0, wordIndex}));
  unmount();
  expect(savedWordIndexes).toEqual([1, 3]);
});
