import {clear} from 'idb-keyval';
import {useRef, useState} from 'react';
import {fileStore} from './indexedDbFiles';
import {recordStore} from './indexedDbStorage';
import {PREVIEW_OPTIONS, type PreviewOptionName, readPreviewOptions} from './previewOptions';

function setUrlParameter(name: string, value: string | null): void {
  const url = new URL(location.href);
  if (value === null) {
    url.searchParams.delete(name);
  } else {
    url.searchParams.set(name, value);
  }
  history.replaceState(null, '', url);
}

function loadSamples(): void {
  setUrlParameter('samples', '1');
  location.reload();
}

/** Erases the app's data. The fake store keeps its purchases, as a real one does. */
async function reinstallApp(): Promise<void> {
  await Promise.all([clear(recordStore), clear(fileStore)]);
  setUrlParameter('samples', null);
  location.reload();
}

/** The phone-sized frame and the dev panel. The iframe gives the app a phone's viewport. */
export function DevShell() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [frameUrl] = useState(location.href);
  const options = readPreviewOptions();

  function setOption(name: string, value: string): void {
    setUrlParameter(name, value);
    frame.current?.contentWindow?.previewOptions.setState({[name]: value});
  }

  return (
    <div className="shell">
      <iframe ref={frame} title="Fovea" src={frameUrl} allow="clipboard-read; clipboard-write" />
      <aside>
        <h1>Fovea preview</h1>
        {Object.entries(PREVIEW_OPTIONS).map(([name, {label, choices}]) => (
          <label key={name}>
            {label}
            <select
              defaultValue={options[name as PreviewOptionName]}
              onChange={event => setOption(name, event.target.value)}>
              {choices.map(choice => (
                <option key={choice}>{choice}</option>
              ))}
            </select>
          </label>
        ))}
        <button onClick={loadSamples}>Load sample documents</button>
        <button onClick={reinstallApp}>Reinstall (erases the library)</button>
        <p>Drop a file on the phone to share it with the app.</p>
      </aside>
    </div>
  );
}
