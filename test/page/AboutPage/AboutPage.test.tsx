import {screen} from '@testing-library/react-native';
import packageJson from '../../../package.json';
import {loadLicenses} from '../../../src/page/AboutPage/domain/licenses';
import {openSettings} from '../../support/createBillingServices';
import {pressButton, renderApp} from '../../support/renderApp';

async function openAbout() {
  await renderApp();
  await openSettings();
  await pressButton(/^About Fovea/);
}

test("it shows the package's version", async () => {
  await openAbout();
  expect(screen.getByText(`Version ${packageJson.version}`)).toBeOnTheScreen();
});

test.each([
  ['Fonts and icons', 'OpenDyslexic', /Abbie Gonzalez/],
  ['Language data', 'Adobe CMaps', /^Copyright 1990-2009 Adobe Systems/],
  ['Open-source libraries', '@babel/runtime', /Sebastian McKenzie/],
])('under %s, %s expands to its notice', async (group, name, notice) => {
  await openAbout();
  await pressButton(group);
  await pressButton(name);
  expect(screen.getByText(notice)).toBeOnTheScreen();
});

test('every dependency has a license entry', () => {
  expect(loadLicenses().libraries.map(({name}) => name)).toEqual(
    expect.arrayContaining(Object.keys(packageJson.dependencies)),
  );
});

test('every entry has license terms', () => {
  const entries = Object.values(loadLicenses()).flat();
  expect(entries.filter(({notice}) => !/permission|permitted/i.test(notice))).toEqual([]);
});
