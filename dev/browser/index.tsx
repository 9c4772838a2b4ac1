import {createRoot} from 'react-dom/client';
import {DevShell} from './DevShell';
import {startApp} from './startApp';

const MIN_SHELL_WIDTH = 720;

const root = document.getElementById('root')!;
const isShellVisible =
  window === window.top &&
  innerWidth >= MIN_SHELL_WIDTH &&
  new URLSearchParams(location.search).get('frame') !== '0';

if (isShellVisible) {
  createRoot(root).render(<DevShell />);
} else {
  void startApp(root);
}
