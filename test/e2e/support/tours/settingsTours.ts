import {setPreviewOptions} from '../previewActions';

export const settingsTour = {
  name: 'settings',
  async run(app) {
    await app.launch();
    await app.selectTab('tabs.settings');
    await app.showScene('rows', 'settings.privacyTitle');
    await app.press('billing.restore');
    await app.showScene('nothing-to-restore', 'billing.nothingToRestore');
    await app.getRow(app.t('settings.language')).click();
    await app.showScene('languages', app.page.getByRole('radio'));
    await app.closeOverlay();
    await app.getRow(app.t('about.title')).click();
    await app.showScene('about', 'about.modesTitle');
    await app.press('about.licenseGroups.fonts');
    await app.getRow('Literata').click();
    await app.showScene('licenses', app.page.getByRole('button', {expanded: true}));
  },
};

export const paywallTour = {
  name: 'paywall',
  async run(app) {
    const {page} = app;
    await app.launch({network: 'offline'});
    await app.selectTab('tabs.settings');
    await app.press('settings.removeAds');
    await app.showScene('offline', 'billing.error.storeUnavailable');
    await setPreviewOptions(page, {network: 'online', billing: 'slow'});
    await app.showScene('loading', app.getField('common.loading'));
    await app.showScene('offer', 'paywall.buy.lifetime');

    for (const [billing, errorCode] of [
      ['cancels', 'purchaseCancelled'],
      ['declines', 'purchaseDeclined'],
      ['pending', 'purchasePending'],
    ]) {
      await setPreviewOptions(page, {billing});
      await app.press('paywall.buy.monthly');
      await app.showScene(errorCode, `billing.error.${errorCode}`);
    }
    await setPreviewOptions(page, {billing: 'normal'});
    await app.showScene('subscribed', 'paywall.successTitle');
    await app.press('paywall.done');
    await app.showScene('ad-free-settings', 'settings.adFree');

    await app.getRow(app.t('settings.adFree')).click();
    await app.showScene('upgrade', 'paywall.buy.lifetime');
    await setPreviewOptions(page, {billing: 'slow'});
    await app.press('paywall.buy.lifetime');
    await app.showScene('purchasing', page.locator('[aria-busy=true]'));
    await app.showScene('redundant-subscription', 'paywall.successTitle');
  },
};
