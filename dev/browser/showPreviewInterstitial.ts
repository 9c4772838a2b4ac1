import {fontFamily, THEME_COLORS} from '../../src/design-system/tokens';

const DISPLAY_DURATION_MS = 2500;

/** A passing notice stands in for the full-screen ad, so that it never blocks the preview. */
export function showPreviewInterstitial(): void {
  const {surfaceVariant, text} = THEME_COLORS.night;
  const notice = document.createElement('div');
  notice.id = 'interstitial';
  notice.role = 'status';
  notice.textContent = 'An interstitial ad would show now';
  notice.style.cssText = `
    position: fixed; bottom: 136px; left: 50%; translate: -50%; padding: 10px 16px;
    border-radius: 12px; background: ${surfaceVariant}; color: ${text};
    font: 13px ${fontFamily.sans}; white-space: nowrap; pointer-events: none;`;
  document.body.append(notice);
  setTimeout(() => notice.remove(), DISPLAY_DURATION_MS);
}
