/** `options` are the preview's URL parameters, such as `{samples: 1, locale: 'de-DE'}`. */
export async function openPreview(page, options = {}) {
  await page.goto(`/?${new URLSearchParams({frame: '0', ...options})}`);
  await page.getByRole('heading').first().waitFor();
}

export function setPreviewOptions(page, options) {
  return page.evaluate(changes => window.previewOptions.setState(changes), options);
}

export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

export function getDocumentRow(page, title) {
  return page.getByRole('button', {name: `${title}, `});
}

/** Picks a file from the empty Library. `content` is a string or bytes. */
export async function importFile(page, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import file').click();
  const file = {name, mimeType: 'application/octet-stream', buffer: Buffer.from(content)};
  await (await fileChooser).setFiles(file);
}

/** Saves a typed text from the empty Library. */
export async function writeText(page, body) {
  await getButton(page, 'Write text').click();
  await page.getByRole('textbox', {name: 'Text', exact: true}).fill(body);
  await getButton(page, 'Save').click();
}
