import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../src/App';
import {createTestServices} from './createTestServices';

/** The tab navigator and FlatList update from timers of up to 50 ms after they mount. */
const MOUNT_TIMER_MS = 60;
const VIEWPORT = {x: 0, y: 0, width: 390, height: 700};

/** Lets pending promises and zero-delay timers run. Needs real timers. */
export function flushUpdates(delayMs = 0) {
  return act(() => new Promise(resolve => setTimeout(resolve, delayMs)));
}

/** Legend List renders no row until it receives a layout event. */
export async function layOutLists() {
  const scrollViews = screen.UNSAFE_root.findAll(node => node.type === 'RCTScrollView');
  for (const scrollView of scrollViews.filter(node => node.props.onLayout)) {
    fireEvent(scrollView, 'layout', {nativeEvent: {layout: VIEWPORT}});
  }
  await flushUpdates(50);
}

/** Renders the whole app on `services` and waits for its first screen. */
export async function renderApp(services = createTestServices()) {
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  await flushUpdates(MOUNT_TIMER_MS);
  return services;
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
  await flushUpdates();
}
