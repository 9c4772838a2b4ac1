import {AppRegistry} from 'react-native';
import {App} from '../../src/App';
import {addSampleDocuments} from '../samples/addSampleDocuments';
import {createPreviewServices} from './createPreviewServices';
import {loadFonts} from './loadFonts';
import {previewOptions} from './previewOptions';

declare global {
  interface Window {
    /** Lets the dev panel and the end-to-end tests change an option while the app runs. */
    previewOptions: typeof previewOptions;
  }
}

export async function startApp(rootTag: HTMLElement): Promise<void> {
  window.previewOptions = previewOptions;
  const services = createPreviewServices();
  await loadFonts();
  if (new URLSearchParams(location.search).has('samples')) {
    await addSampleDocuments(services);
  }
  AppRegistry.registerComponent('Fovea', () => App);
  AppRegistry.runApplication('Fovea', {rootTag, initialProps: {services}});
}
