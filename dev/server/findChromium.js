const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_BIN ??
    EXECUTABLE_NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!executablePath) {
    throw new Error(`CHROMIUM_BIN is unset and PATH has none of: ${EXECUTABLE_NAMES.join(', ')}`);
  }
  return executablePath;
}

module.exports = {findChromium};
