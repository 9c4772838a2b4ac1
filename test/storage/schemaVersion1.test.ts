import {createTestServices} from '../support/createTestServices';
import {MemoryDevice} from '../support/MemoryDevice';
import {readStoredState} from '../support/readStoredState';
import {launchStores} from '../support/seedLibrary';
import fixture from './fixtures/schemaVersion1.json';

// The fixture is frozen: it is what the first release wrote. Never regenerate it.
function createDevice() {
  const device = new MemoryDevice();
  device.records = new Map(Object.entries(fixture.records));
  for (const [path, text] of Object.entries(fixture.files)) {
    device.fileBytes.set(path, new Uint8Array(Buffer.from(text)));
  }
  return device;
}

const launch = () => launchStores(createTestServices({device: createDevice()}));

test('documents open whole, with their positions and bookmarks', async () => {
  expect(await readStoredState(createDevice())).toMatchObject({
    'Field notes': {
      blocks: [
        'heading: Birds',
        'paragraph: The heron waits, café-still.',
        'listItem: one egg',
        'heading: 鸟类',
        'listItem: 1. 我们喜欢图书馆。',
      ],
      headings: ['Birds', '鸟类'],
      wordIndex: 3,
      bookmarks: [5],
    },
    Note: {blocks: ['paragraph: Buy oats'], source: '  Buy  oats\n'},
  });
});

test('settings load', async () => {
  expect((await launch()).settings.getState()).toMatchObject({
    fontSize: 22,
    lineSpacing: 1.8,
    letterSpacing: 0.05,
    bionicIntensity: 70,
    theme: 'sepia',
    dyslexiaFont: true,
    lineFocus: true,
    rsvpWpm: 450,
    language: 'eu',
    adFree: true,
    entitlementCheckedAt: '2027-01-11T09:00:00.000Z',
    lastInterstitialAt: '2027-01-10T09:00:00.000Z',
  });
});

test('the draft loads', async () => {
  expect((await launch()).recoveredDraft).toMatchObject({title: 'Draft', body: 'Half a thought'});
});
