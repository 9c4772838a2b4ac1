import type {Services} from '../../src/service/services';

export function createPreviewStoreServices() {
  return {ads: null} as Pick<Services, 'billing' | 'ads'>;
}
