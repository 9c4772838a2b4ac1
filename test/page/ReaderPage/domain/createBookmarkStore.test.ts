import {createBookmarkStore} from '../../../../src/page/ReaderPage/domain/createBookmarkStore';

const createBookmark = wordIndex => ({wordIndex, createdAt: '2027-01-01T00:00:00.000Z'});

function createStore(wordIndexes) {
  const storage = {
    loadBookmarks: jest.fn(async () => wordIndexes.map(createBookmark)),
    saveBookmarks: jest.fn(async () => {}),
  };
  return {...storage, getState: createBookmarkStore(storage).getState};
}

test('saves bookmarks in reading order', async () => {
  const {getState, saveBookmarks} = createStore([1, 9]);
  await getState().add(createBookmark(5));
  expect(saveBookmarks).toHaveBeenCalledWith([1, 5, 9].map(createBookmark));
});

test('a failed read never overwrites the stored bookmarks', async () => {
  const {getState, loadBookmarks, saveBookmarks} = createStore([1]);
  loadBookmarks.mockRejectedValue(new Error('Injected read failure'));
  await expect(getState().add(createBookmark(5))).rejects.toThrow('Injected read failure');
  expect(saveBookmarks).not.toHaveBeenCalled();
});

test('a failed write leaves the list as it was', async () => {
  const {getState, saveBookmarks} = createStore([1]);
  await getState().load();
  saveBookmarks.mockRejectedValue(new Error('Injected write failure'));
  await expect(getState().remove(() => true)).rejects.toThrow('Injected write failure');
  expect(getState().bookmarks).toEqual([createBookmark(1)]);
});
