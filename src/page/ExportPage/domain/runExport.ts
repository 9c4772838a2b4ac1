import type {TaskOptions} from '../../../domain/checkpoint';
import {type ExportedPdf, exportPdf, type ExportRequest} from '../../../exporter/exportPdf';
import type {Services} from '../../../service/services';
import {readFileBytes, writeFileBytes} from '../../../storage/fileBytes';

export function runExport(
  request: ExportRequest,
  {files, clock, pdfRenderer}: Pick<Services, 'files' | 'clock' | 'pdfRenderer'>,
  options: TaskOptions,
): Promise<ExportedPdf> {
  return exportPdf(
    request,
    {
      files,
      clock,
      pdfRenderer,
      readFile: (file, checkpoint) => readFileBytes(files, file, checkpoint),
      appendToFile: (file, bytes) => writeFileBytes(files, file, bytes),
    },
    options,
  );
}
