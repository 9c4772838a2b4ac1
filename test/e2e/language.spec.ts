import {openPreview} from './support/previewActions';
import {expect, test} from './support/previewTest';

async function chooseGerman(page) {
  await page.getByRole('tab', {name: 'Ezarpenak'}).click();
  await page.getByRole('button', {name: 'Hizkuntza'}).click();
  await page.getByRole('radio', {name: 'Deutsch'}).click();
}

test('acceptance 12: a Basque device starts in Basque, and German applies at once', async ({
  page,
}) => {
  await openPreview(page, {locale: 'eu-ES'});
  await expect(page.getByText('Oraindik ez dago dokumenturik')).toBeVisible();
  await chooseGerman(page);
  await expect(page.getByRole('heading', {name: 'Einstellungen'})).toBeVisible();
});

test('a chosen language survives a reload', async ({page}) => {
  await openPreview(page, {locale: 'eu-ES'});
  await chooseGerman(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(page.getByText('Noch keine Dokumente')).toBeVisible();
});
