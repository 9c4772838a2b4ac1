const {chromium} = require('@playwright/test');
const {findChromium} = require('./findChromium');

const IDLE_TIMEOUT_MS = 10_000;
/** No host name or address resolves, so Chromium's own services cannot connect either. */
const OFFLINE_ARGS = ['--host-resolver-rules=MAP * ~NOTFOUND', '--no-proxy-server'];

let browserLaunch = null;
let activePrintCount = 0;
let idleTimer;

async function closeBrowser() {
  clearTimeout(idleTimer);
  const launch = browserLaunch;
  browserLaunch = null;
  // A failed launch has already been reported to the caller of printHtml.
  await launch?.then(browser => browser.close()).catch(() => {});
}

function launchBrowser() {
  return chromium.launch({
    executablePath: findChromium(),
    args: OFFLINE_ARGS,
    // The dev server handles signals, and Chromium exits with it.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}

/** Prints like the Android renderer: scripts are on, and `layout` is in points. */
async function printHtml(html, {width, height, margin}) {
  clearTimeout(idleTimer);
  activePrintCount += 1;
  let page;
  try {
    browserLaunch ??= launchBrowser();
    page = await (await browserLaunch).newPage({offline: true});
    await page.route('**', route => route.abort());
    const pageRule = `@page { size: ${width}pt ${height}pt; margin: ${margin}pt }`;
    await page.setContent(`${html}<style>${pageRule}</style>`);
    return await page.pdf({preferCSSPageSize: true, printBackground: true});
  } catch (error) {
    await closeBrowser();
    throw error;
  } finally {
    await page?.close();
    activePrintCount -= 1;
    if (activePrintCount === 0) {
      idleTimer = setTimeout(closeBrowser, IDLE_TIMEOUT_MS).unref();
    }
  }
}

module.exports = {printHtml};
