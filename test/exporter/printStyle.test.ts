import {DEFAULT_READING_SETTINGS} from '../../src/domain/settings';
import {createPrintStyle} from '../../src/exporter/printStyle';

test.each([
  ['US', 612, 792],
  ['MX', 612, 792],
  ['GT', 612, 792],
  ['GB', 595, 842],
  ['CN', 595, 842],
  ['', 595, 842],
])('region "%s" prints on %d × %d points', (regionCode, width, height) => {
  expect(createPrintStyle(DEFAULT_READING_SETTINGS, regionCode).layout).toMatchObject({
    width,
    height,
  });
});
