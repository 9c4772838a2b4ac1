import {editorTour, importTour, longTextTour} from './inputTours';
import {crashTour, libraryTour, storageFaultTour} from './libraryTours';
import {documentKindTour, exportTour, readerTour, rsvpTour} from './readingTours';
import {paywallTour, settingsTour} from './settingsTours';

/**
 * A tour launches the app and visits several scenes: screens, sheets, dialogs and their states.
 * `logsErrors` marks one that causes console errors, and `isSlow` one that `npm test` leaves out.
 */
export const TOURS = [
  libraryTour,
  editorTour,
  longTextTour,
  importTour,
  readerTour,
  documentKindTour,
  rsvpTour,
  exportTour,
  settingsTour,
  paywallTour,
  storageFaultTour,
  crashTour,
];
