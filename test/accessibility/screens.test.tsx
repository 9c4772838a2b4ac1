import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createBillingServices, OWNED_MONTHLY} from '../support/createBillingServices';
import {flushUpdates, layOutLists, pressButton, renderApp} from '../support/renderApp';
import {seedFile} from '../support/seedLibrary';
import {findViolations} from './support/findViolations';

const BOOK_HTML = '<h1>Harbor</h1><p>The tide turned at four.</p><h1>Fog</h1><p>Nobody sailed.</p>';

async function launchApp(billingOptions) {
  const services = await createBillingServices(billingOptions);
  services.pdfRenderer.renderPdf.mockReturnValue(new Promise(() => {}));
  await seedFile(services, 'Book.html', BOOK_HTML);
  return renderApp(services);
}

const typeText = (label, text) => () => fireEvent.changeText(screen.getByLabelText(label), text);

function shareFile(services) {
  const file = services.device.createExternalFile('Photo.png', 'Not a document');
  act(() => services.incomingShare.share({kind: 'file', file}));
}

function stallWrites({device}) {
  device.beforeWrite = () => new Promise(() => {});
}

function failReads({device}) {
  device.beforeRead = () => Promise.reject(new Error('Injected read failure'));
}

const waitForText = text => () => screen.findByText(text);

const MENU = ['More actions for Book'];
const EDITOR = ['Add', 'Paste / write'];
const READER = [/^Book, /];
const SEARCH = [...READER, 'Search', typeText('Search in this document', 'tide')];
const ABOUT = ['Settings', /^About Fovea/];

/** Each step is the name of a button to press, or a function of the services. */
const SCENES = [
  {name: 'the Library', heading: 'Library', steps: []},
  {
    name: 'no search result',
    heading: 'No matching titles',
    steps: [typeText('Search titles', 'z')],
  },
  {name: 'the Add sheet', heading: 'Add to your library', steps: ['Add']},
  {name: 'the row menu', heading: 'Book', steps: MENU},
  {name: 'the Rename dialog', heading: 'Rename', steps: [...MENU, 'Rename']},
  {name: 'the Delete dialog', heading: 'Delete this document?', steps: [...MENU, 'Delete']},
  {name: 'the Editor', heading: 'New text', steps: EDITOR},
  {
    name: 'the Discard dialog',
    heading: 'Discard your changes?',
    steps: [...EDITOR, waitForText('New text'), typeText('Text', 'Hello'), 'Back'],
  },
  {name: 'a running import', heading: 'Importing', steps: [stallWrites, shareFile]},
  {name: 'a failed import', heading: /^Fovea opens PDF/, steps: [shareFile]},
  {name: 'a failed load', heading: "Couldn't open this document", steps: [failReads, ...READER]},
  {name: 'the Reader', heading: 'Book', steps: READER},
  {name: 'the chapters', heading: 'Contents', steps: [...READER, 'Contents']},
  {
    name: 'the bookmarks',
    heading: 'Contents',
    steps: [...READER, 'Add bookmark', 'Contents', 'Bookmarks'],
  },
  {name: 'search matches', heading: 'Search', steps: [...SEARCH, waitForText('1 match')]},
  {
    name: 'the match stepper',
    heading: 'Book',
    steps: [...SEARCH, /The tide/, waitForText('1 of 1')],
  },
  {name: 'the Appearance sheet', heading: 'Appearance', steps: [...READER, 'Appearance']},
  {name: 'paused RSVP', heading: 'Book', steps: [...READER, 'Speed read']},
  {name: 'a running export', heading: 'Creating your PDF', steps: [...READER, 'Export PDF']},
  {name: 'Settings', heading: 'Settings', steps: ['Settings']},
  {name: 'the Language sheet', heading: 'Language', steps: ['Settings', /^Language/]},
  {name: 'the Paywall', heading: 'Read without ads', steps: ['Settings', 'Remove ads']},
  {
    name: "a subscriber's Paywall",
    heading: "You're ad-free",
    billingOptions: {ownedProducts: [OWNED_MONTHLY]},
    steps: ['Settings', /^Ad-free/],
  },
  {name: 'About', heading: 'Licenses', steps: ABOUT},
  {name: 'the licenses', heading: 'Fonts and icons', steps: [...ABOUT, 'Fonts and icons']},
];

async function runSteps(services, steps) {
  for (const step of steps) {
    await (typeof step === 'function' ? step(services) : pressButton(step));
    await flushUpdates();
  }
}

test.each(SCENES)('$name has a header and accessible controls', async scene => {
  await runSteps(await launchApp(scene.billingOptions), scene.steps);
  await screen.findByRole('heading', {name: scene.heading});
  await layOutLists();
  expect(findViolations()).toEqual([]);
});

test('playing RSVP has an accessible control', async () => {
  await runSteps(await launchApp(), [...READER, 'Speed read', 'Play']);
  expect(findViolations()).toEqual([]);
});

test('the tab bar marks the selected tab', async () => {
  await runSteps(await launchApp(), ['Settings']);
  expect(screen.getByRole('button', {selected: true})).toHaveAccessibleName('Settings');
});

test("VoiceOver's escape gesture closes a sheet", async () => {
  await runSteps(await launchApp(), ['Add']);
  const title = screen.getByRole('heading', {name: 'Add to your library'});
  fireEvent(title, 'accessibilityEscape');
  await waitFor(() => expect(title).not.toBeOnTheScreen());
});
