import {createReaderStore} from '../../../../src/page/ReaderPage/domain/createReaderStore';
import {getBlockStart} from '../../../../src/page/ReaderPage/domain/readerPosition';
import {createContent} from '../support/seedBlocks';

/** Six chunks of 400 blocks. Block `n` is word `n`. */
const TEXTS = Array(2_400).fill('word');

async function openStore(texts, target) {
  const content = await createContent(texts);
  const savePosition = jest.fn();
  const {getState} = createReaderStore({content, savePosition, onLoadError: jest.fn()});
  await getState().restore(target);
  const loadBlockStart = async wordIndex => getBlockStart(await content.loadBlockAtWord(wordIndex));
  return {getState, savePosition, loadBlockStart};
}

const getBlockRange = ({blocks}) => [blocks[0].index, blocks.at(-1).index];

test('lists the chunk at the position and its neighbors', async () => {
  const {getState} = await openStore(TEXTS, {wordIndex: 1_300});
  expect(getBlockRange(getState())).toEqual([800, 1_999]);
});

test('the listed chunks follow the scroll position', async () => {
  const {getState, loadBlockStart} = await openStore(TEXTS, {wordIndex: 1_300});
  getState().trackPosition(await loadBlockStart(1_199));
  await new Promise(resolve => setTimeout(resolve, 0));
  expect(getBlockRange(getState())).toEqual([400, 1_599]);
});

test('restoring a position saves nothing', async () => {
  const {savePosition} = await openStore(TEXTS, {wordIndex: 1_300});
  expect(savePosition).not.toHaveBeenCalled();
});

test('restores a block without words by its index', async () => {
  const {getState} = await openStore(Array(900).fill('* * *'), {wordIndex: 0, blockIndex: 450});
  expect(getState().position.block.index).toBe(450);
});

test('the later of two overlapping jumps wins', async () => {
  const {getState} = await openStore(TEXTS, {wordIndex: 0});
  await Promise.all([getState().jumpTo({wordIndex: 2_300}), getState().jumpTo({wordIndex: 5})]);
  expect(getState().position.wordIndex).toBe(5);
});

test('a jump past the end stops at the last word', async () => {
  const {getState, savePosition} = await openStore(TEXTS, {wordIndex: 0});
  await getState().jumpTo({wordIndex: 9_999});
  expect(savePosition).toHaveBeenCalledWith({blockIndex: 2_399, wordIndex: 2_399});
});

test('after several matches, the way back leads to where the search began', async () => {
  const {getState, loadBlockStart} = await openStore(TEXTS, {wordIndex: 7});
  await getState().jumpToMatch(await loadBlockStart(500));
  await getState().jumpToMatch(await loadBlockStart(900));
  await getState().jumpBack();
  expect(getState().position.wordIndex).toBe(7);
});
