import {readFileSync} from 'node:fs';
import {Resvg, type RenderedImage} from '@resvg/resvg-js';
import {encodeOpaquePng} from './encodeOpaquePng';
import {writeAsset} from './writeAsset';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/Fovea/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** The side of the view box of assets/icon.svg. */
const ICON_UNITS = 1024;

interface IconVariant {
  /** Markup that refers to the elements of assets/icon.svg by id. */
  markup: string;
  /** The side of the rendered area, centered on the icon, as a multiple of `ICON_UNITS`. */
  extent: number;
  sizeDp: number;
}

const BACKGROUND = '<use href="#background"/>';
const MARK = '<use href="#mark"/>';
const CIRCLE = '<circle cx="512" cy="512" r="512" fill="url(#glow)"/>';

const IOS_ICON: IconVariant = {markup: BACKGROUND + MARK, extent: 1, sizeDp: 1024};
const LAUNCH_MARK: IconVariant = {markup: MARK, extent: 1.75, sizeDp: 288};
const ANDROID_ICONS: Record<string, IconVariant> = {
  // For Android 7, which has no adaptive icons.
  ic_launcher: {markup: CIRCLE + MARK, extent: 48 / 44, sizeDp: 48},
  // A launcher shows the central 72 dp of a 108 dp layer.
  ic_launcher_background: {markup: BACKGROUND, extent: 108 / 72, sizeDp: 108},
  ic_launcher_foreground: {markup: MARK, extent: 108 / 72, sizeDp: 108},
};

function renderIcon({markup, extent, sizeDp}: IconVariant, density: number): RenderedImage {
  const side = ICON_UNITS * extent;
  const origin = (ICON_UNITS - side) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${side} ${side}">
      <defs>${readFileSync('assets/icon.svg', 'utf8')}</defs>${markup}
    </svg>`;
  return new Resvg(svg, {
    fitTo: {mode: 'width', value: sizeDp * density},
    font: {loadSystemFonts: false},
  }).render();
}

export function writeIcons(): void {
  for (const [qualifier, density] of Object.entries(ANDROID_DENSITIES)) {
    for (const [name, variant] of Object.entries(ANDROID_ICONS)) {
      const path = `${ANDROID_RESOURCES}/mipmap-${qualifier}/${name}.png`;
      writeAsset(path, renderIcon(variant, density).asPng());
    }
    const launchMarkPath = `${ANDROID_RESOURCES}/drawable-${qualifier}/launch_mark.png`;
    writeAsset(launchMarkPath, renderIcon(LAUNCH_MARK, density).asPng());
  }

  const iosIconPath = `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`;
  writeAsset(iosIconPath, encodeOpaquePng(renderIcon(IOS_ICON, 1)));
  for (const density of [2, 3]) {
    const path = `${IOS_CATALOG}/LaunchMark.imageset/LaunchMark@${density}x.png`;
    writeAsset(path, renderIcon(LAUNCH_MARK, density).asPng());
  }
}
