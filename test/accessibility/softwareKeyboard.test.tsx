import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard, KeyboardAvoidingView, TextInput} from 'react-native';
import {createTestServices} from '../support/createTestServices';
import {pressButton, renderApp} from '../support/renderApp';
import {seedFile} from '../support/seedLibrary';

const SCREEN_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;

function reportLayout(element, height) {
  const layout = {x: 0, y: 0, width: 390, height};
  return act(async () => fireEvent(element, 'layout', {persist() {}, nativeEvent: {layout}}));
}

function findAncestor(element, type) {
  return element.type === type ? element : findAncestor(element.parent, type);
}

async function openRowMenu() {
  const services = createTestServices();
  await seedFile(services, 'Notes.txt', 'Some notes.');
  await renderApp(services);
  await pressButton('More actions for Notes');
}

beforeEach(() => jest.clearAllMocks());

test('a toast stays above the keyboard', async () => {
  await renderApp();
  await pressButton('Write text');
  await pressButton('Paste');
  const toast = screen.getByText('There is no text to paste.');
  const host = findAncestor(toast, KeyboardAvoidingView).findByType('View');
  await reportLayout(host, SCREEN_HEIGHT);
  const endCoordinates = {screenY: SCREEN_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT};
  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', {endCoordinates}));
  expect(host).toHaveStyle({paddingBottom: KEYBOARD_HEIGHT});
});

test("the Editor's footer gives way to the text above the keyboard in landscape", async () => {
  await renderApp();
  await pressButton('Write text');
  await reportLayout(screen.getByLabelText('Text'), 130);
  expect(screen.queryByRole('button', {name: 'Paste'})).toBeNull();
});

test('the row menu dismisses the keyboard', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await openRowMenu();
  expect(dismiss).toHaveBeenCalled();
});

test("a dialog's field takes the focus after the dialog has appeared", async () => {
  await openRowMenu();
  await pressButton('Rename');
  expect((await screen.findByLabelText('Title')).props.autoFocus).toBe(false);
  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalled());
});
