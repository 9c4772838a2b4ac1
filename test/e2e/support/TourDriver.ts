import {createI18n} from '../../../src/i18n/createI18n';
import {resolveLanguage} from '../../../src/i18n/resolveLanguage';
import {getButton, openPreview} from './previewActions';
import {installStorageFaults, seedSettings} from './previewStorage';

const QUIET_FRAME_COUNT = 6;
/** Ends the wait in a scene that never stops changing, such as one with a spinner. */
const SETTLE_TIMEOUT_MS = 1_200;

/** Resolves once the DOM has stopped changing, which includes the app's animations. */
function waitUntilSettled(page) {
  return page.evaluate(
    ([minQuietFrameCount, timeoutMs]) =>
      new Promise(resolve => {
        const startMs = performance.now();
        let quietFrameCount = 0;
        const observer = new MutationObserver(() => (quietFrameCount = 0));
        observer.observe(document.body, {subtree: true, childList: true, attributes: true});
        requestAnimationFrame(function checkFrame(nowMs) {
          quietFrameCount += 1;
          if (quietFrameCount > minQuietFrameCount || nowMs - startMs > timeoutMs) {
            observer.disconnect();
            resolve();
          } else {
            requestAnimationFrame(checkFrame);
          }
        });
      }),
    [QUIET_FRAME_COUNT, SETTLE_TIMEOUT_MS],
  );
}

/** Operates the preview in any language: controls are named by their translation key. */
export class TourDriver {
  /** Runs `tour`, and calls `onScene` with the name of each scene while it is on screen. */
  static async runTour(page, tour, {options = {}, settings = {}, onScene}) {
    // A recent interstitial keeps the next one from covering a scene.
    await seedSettings(page, {lastInterstitialAt: new Date().toISOString(), ...settings});
    await installStorageFaults(page);
    await tour.run(new TourDriver(page, options, onScene));
  }

  constructor(page, options, onScene) {
    this.page = page;
    this.options = options;
    this.onScene = onScene;
    this.t = createI18n(resolveLanguage('auto', [options.locale ?? 'en'])).t;
  }

  launch(options = {}) {
    return openPreview(this.page, {...this.options, ...options});
  }

  /** `expectedContent` is a locator, or the key of a text, that shows the scene has been reached. */
  async showScene(name, expectedContent) {
    const locator =
      typeof expectedContent === 'string'
        ? this.page.getByText(this.t(expectedContent), {exact: true})
        : expectedContent;
    await locator.filter({visible: true}).first().waitFor();
    // A phone has no hover state.
    await this.page.mouse.move(-1, -1);
    await waitUntilSettled(this.page);
    await this.onScene(name);
  }

  getButton(key, values) {
    return getButton(this.page, this.t(key, values)).last();
  }

  /** Finds a button whose label continues with a value. */
  getRow(label) {
    return this.page.getByRole('button', {name: label}).first();
  }

  getField(key, values) {
    return this.page.getByLabel(this.t(key, values), {exact: true}).last();
  }

  press(key, values) {
    return this.getButton(key, values).click();
  }

  selectTab(key) {
    return this.page.getByRole('tab', {name: this.t(key)}).click();
  }

  async closeOverlay() {
    await this.page.keyboard.press('Escape');
    await this.page.getByRole('dialog').waitFor({state: 'detached'});
  }

  /** Shares a file with the app, as another app would. `content` is text, bytes or a size. */
  shareFile(name, content) {
    return this.page.evaluate(
      ([fileName, value]) => {
        const part = typeof value === 'number' ? new Uint8Array(value) : value;
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File([part], fileName));
        document.dispatchEvent(new DragEvent('drop', {dataTransfer}));
      },
      [name, typeof content === 'object' ? new Uint8Array(content) : content],
    );
  }
}
