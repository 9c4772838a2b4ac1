import {act, screen} from '@testing-library/react-native';
import {createTestServices} from './support/createTestServices';
import {pressButton, renderApp} from './support/renderApp';

test('a failed read at launch offers another try', async () => {
  const services = createTestServices();
  services.device.beforeRead = () => Promise.reject(new Error('Injected read failure'));
  await renderApp(services);
  services.device.beforeRead = async () => {};
  await pressButton('Try again');
  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

test('data from a newer release asks for an update', async () => {
  const services = createTestServices();
  services.device.records.set('schemaVersion', '2');
  await renderApp(services);
  expect(screen.getByText('Update Fovea to continue')).toBeOnTheScreen();
});

test('a render error shows a recovery screen that restarts the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  const subscribe = jest.spyOn(services.incomingShare, 'subscribe').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await renderApp(services);
  subscribe.mockRestore();
  await pressButton('Restart Fovea');
  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('the system text scale multiplies interface text', async () => {
  const {textScale} = await renderApp();
  act(() => textScale.setValue(2));
  expect(screen.getByText('Import file')).toHaveStyle({fontSize: 30});
});
