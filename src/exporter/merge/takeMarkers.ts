import {PDFArray, PDFDict, PDFName, type PDFPageLeaf, PDFString} from '@cantoo/pdf-lib';
import {parseMarkerUrl} from '../blockMarker';

export interface Marker {
  blockIndex: number;
  /** In points from the page's bottom edge. */
  y: number;
}

/** Returns the markers of `page` and removes all of its annotations. */
export function takeMarkers(page: PDFPageLeaf): Marker[] {
  const annotationRefs = page.Annots()?.asArray() ?? [];
  page.delete(PDFName.Annots);
  return annotationRefs.flatMap(ref => {
    const annotation = page.context.lookup(ref, PDFDict);
    const url = annotation.lookupMaybe(PDFName.of('A'), PDFDict)?.lookup(PDFName.of('URI'));
    const blockIndex = url instanceof PDFString ? parseMarkerUrl(url.decodeText()) : null;
    const {y} = annotation.lookup(PDFName.of('Rect'), PDFArray).asRectangle();
    return blockIndex === null ? [] : [{blockIndex, y}];
  });
}
