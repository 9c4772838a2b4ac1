import type {Services} from '../../src/service/services';

export function createPreviewExportServices() {
  return {} as Pick<Services, 'pdfRenderer' | 'outgoingShare'>;
}
