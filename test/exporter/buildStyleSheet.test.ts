import {buildStyleSheet} from '../../src/exporter/buildStyleSheet';
import {createStyle} from './support/printFixtures';

const renderer = {readFontBase64: async fileName => fileName};

test.each([
  [false, ['Literata.ttf', 'Literata_bold.ttf']],
  [true, ['OpenDyslexic.otf', 'OpenDyslexic_bold.otf']],
])('dyslexiaFont=%s embeds a regular and a bold file', async (dyslexiaFont, expectedFiles) => {
  const styleSheet = await buildStyleSheet(renderer, createStyle({dyslexiaFont}));
  expect(styleSheet.match(/(?<=base64,)[^)]+/g)).toEqual(expectedFiles);
});

test('the text uses the size and spacing of the settings', async () => {
  const style = createStyle({fontSize: 24, lineSpacing: 2, letterSpacing: 0.1});
  expect(await buildStyleSheet(renderer, style)).toMatch(/letter-spacing: 0\.1em.*font: 24pt\/2 /s);
});
