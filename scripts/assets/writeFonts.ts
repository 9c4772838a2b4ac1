import {readFileSync} from 'node:fs';
import {unwrapWoff} from './unwrapWoff';
import {writeAsset} from './writeAsset';

/** Android finds a family by file name: `<family>` for weight 400, `<family>_bold` for 700. */
const FONT_SOURCES = {
  'Literata.ttf': '@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf',
  'Literata_bold.ttf': '@expo-google-fonts/literata/700Bold/Literata_700Bold.ttf',
  'Literata-LICENSE.txt': '@expo-google-fonts/literata/LICENSE_FONT',
  'Inter.ttf': '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'Inter_bold.ttf': '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  'Inter-LICENSE.txt': '@expo-google-fonts/inter/LICENSE_FONT',
  'OpenDyslexic.otf': '@fontsource/opendyslexic/files/opendyslexic-latin-400-normal.woff',
  'OpenDyslexic_bold.otf': '@fontsource/opendyslexic/files/opendyslexic-latin-700-normal.woff',
  'OpenDyslexic-LICENSE.txt': '@fontsource/opendyslexic/LICENSE',
};

export function writeFonts(): void {
  for (const [destination, source] of Object.entries(FONT_SOURCES)) {
    const content = readFileSync(`node_modules/${source}`);
    writeAsset(
      `assets/fonts/${destination}`,
      source.endsWith('.woff') ? unwrapWoff(content) : content,
    );
  }
}
