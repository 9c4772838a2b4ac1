const FONT_FACES = [
  ['Literata', '400', require('../../assets/fonts/Literata.ttf')],
  ['Literata', '700', require('../../assets/fonts/Literata_bold.ttf')],
  ['Inter', '400', require('../../assets/fonts/Inter.ttf')],
  ['Inter', '700', require('../../assets/fonts/Inter_bold.ttf')],
  ['OpenDyslexic', '400', require('../../assets/fonts/OpenDyslexic.otf')],
  ['OpenDyslexic', '700', require('../../assets/fonts/OpenDyslexic_bold.otf')],
  [
    'MaterialDesignIcons',
    '400',
    require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  ],
] as [family: string, weight: string, url: string][];

/** A phone has its fonts before the first frame, so the preview waits for them too. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    FONT_FACES.map(async ([family, weight, url]) => {
      document.fonts.add(await new FontFace(family, `url(${url})`, {weight}).load());
    }),
  );
}
