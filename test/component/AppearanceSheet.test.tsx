import {act, fireEvent, screen} from '@testing-library/react-native';
import {StatusBar} from 'react-native';
import {DEFAULT_READING_SETTINGS} from '../../src/domain/settings';
import {flushUpdates, pressButton, renderApp} from '../support/renderApp';
import {launchStores} from '../support/seedLibrary';

async function renderSheet() {
  const services = await renderApp();
  fireEvent.press(screen.getByRole('button', {name: 'Settings'}));
  await pressButton(/^Appearance/);
  return services;
}

function adjustSlider(name, actionName, count = 1) {
  for (let index = 0; index < count; index += 1) {
    fireEvent(screen.getByRole('adjustable', {name}), 'accessibilityAction', {
      nativeEvent: {actionName},
    });
  }
}

async function getStoredSettings(services) {
  await flushUpdates();
  return (await launchStores(services)).settings.getState();
}

const getPreview = () => screen.getByTestId('appearance-preview');

test.each([
  ['Font size', '12 pt', '40 pt'],
  ['Line spacing', '1', '2.5'],
  ['Letter spacing', '0 em', '0.3 em'],
  ['Bionic intensity', '0%', '100%'],
])('%s ranges from %s to %s', async (name, minText, maxText) => {
  await renderSheet();
  adjustSlider(name, 'decrement', 7);
  expect(screen.getByRole('adjustable', {name})).toHaveAccessibilityValue({text: minText});
  adjustSlider(name, 'increment', 31);
  expect(screen.getByRole('adjustable', {name})).toHaveAccessibilityValue({text: maxText});
});

test('a change is stored', async () => {
  const services = await renderSheet();
  await pressButton('Increase: Line spacing');
  expect((await getStoredSettings(services)).lineSpacing).toBe(1.6);
});

test('the preview follows the dyslexia font switch', async () => {
  await renderSheet();
  fireEvent.press(screen.getByRole('switch', {name: 'Dyslexia font'}));
  expect(getPreview()).toHaveStyle({fontFamily: 'OpenDyslexic'});
});

test('the system text scale multiplies the font size', async () => {
  const {textScale} = await renderSheet();
  act(() => textScale.setValue(1.5));
  expect(getPreview()).toHaveStyle({fontSize: 27});
});

test('Night switches to a light status bar', async () => {
  await renderSheet();
  fireEvent.press(screen.getByRole('radio', {name: 'Night'}));
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
});

test('Reset restores the defaults', async () => {
  const services = await renderSheet();
  await pressButton('Increase: Font size');
  fireEvent.press(screen.getByRole('radio', {name: 'Night'}));
  await pressButton('Reset');
  expect(await getStoredSettings(services)).toMatchObject(DEFAULT_READING_SETTINGS);
});

test('Android Back closes the sheet', async () => {
  await renderSheet();
  fireEvent(screen.UNSAFE_getByType('Modal'), 'requestClose');
  await flushUpdates(500);
  expect(screen.queryByTestId('appearance-preview')).toBeNull();
});
