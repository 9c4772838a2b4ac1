import type {Document} from '../domain/document';
import type {DocumentContent} from '../domain/documentContent';
import {removeExpiredExports} from '../exporter/exportFiles';
import {createI18n} from '../i18n/createI18n';
import {resolveLanguage} from '../i18n/resolveLanguage';
import type {Services} from '../service/services';
import {createDraftRepository} from '../storage/draftRepository';
import {openContent} from '../storage/openContent';
import {checkSchemaVersion} from '../storage/schemaVersion';
import {loadSettings} from '../storage/settingsRepository';
import {createAdPresenter} from './adPresenter';
import {createDocumentImporter} from './documentImporter';
import {createEntitlementStore} from './entitlementStore';
import {createLibraryStore} from './libraryStore';
import {getSaveErrorKey} from './saveError';
import {createSettingsStore} from './settingsStore';
import {createToastStore} from './toastStore';

export type Stores = Awaited<ReturnType<typeof createStores>>;

/** Reads what the first screen needs. Rejects, and writes nothing, if a read fails. */
export async function createStores(services: Services) {
  const {storage} = services;
  await checkSchemaVersion(storage);

  const library = createLibraryStore(services);
  const importer = createDocumentImporter(services, library);
  const drafts = createDraftRepository(storage);
  const [storedSettings, recoveredDraft] = await Promise.all([
    loadSettings(storage),
    drafts.loadDraft(),
    // A leftover cache file must not block the launch.
    importer.removeStagedFiles().catch(() => {}),
  ]);
  void library.getState().load();
  removeExpiredExports(services).catch(() => {});

  const {languageTags} = services.locale.getValue();
  const i18n = createI18n(resolveLanguage(storedSettings.language, languageTags));
  const toasts = createToastStore();

  function showSaveError(error: unknown): void {
    toasts.getState().showToast(i18n.t(getSaveErrorKey(error)));
  }

  const settings = createSettingsStore(storage, storedSettings, showSaveError);
  const entitlements = createEntitlementStore(services, settings);
  const adPresenter = createAdPresenter(services, settings, entitlements);

  // The Reader, RSVP and export show the same document, so they share its loaded chunks.
  let openedContent: {revision: string; content: DocumentContent} | null = null;

  async function loadContent(
    document: Pick<Document, 'id' | 'revision'>,
  ): Promise<DocumentContent> {
    if (openedContent?.revision !== document.revision) {
      openedContent = {revision: document.revision, content: await openContent(storage, document)};
    }
    return openedContent.content;
  }

  return {
    library,
    settings,
    entitlements,
    adPresenter,
    toasts,
    importer,
    drafts,
    recoveredDraft,
    i18n,
    loadContent,
    showSaveError,
  };
}
