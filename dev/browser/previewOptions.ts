import {createStore} from 'zustand/vanilla';

/** Each option is a dev panel control and a URL parameter. The first choice is the default. */
export const PREVIEW_OPTIONS = {
  locale: {
    label: 'Device locale',
    choices: [
      ...new Set([
        navigator.language,
        ...['en-US', 'en-GB', 'es-ES', 'de-DE', 'zh-Hans-CN', 'zh-Hant-TW'],
        ...['fr-FR', 'it-IT', 'ca-ES', 'eu-ES', 'pt-BR'],
      ]),
    ],
  },
  textScale: {label: 'Text scale', choices: ['1', '0.85', '1.3', '1.5', '2']},
  network: {label: 'Connectivity', choices: ['online', 'offline']},
  billing: {
    label: 'Store',
    choices: ['normal', 'slow', 'unreachable', 'cancels', 'declines', 'pending', 'refunds'],
  },
  ads: {label: 'Ads', choices: ['normal', 'slow', 'fails', 'none']},
};

export type PreviewOptionName = keyof typeof PREVIEW_OPTIONS;
export type PreviewOptions = Record<PreviewOptionName, string>;

export function readPreviewOptions(): PreviewOptions {
  const parameters = new URLSearchParams(location.search);
  const entries = Object.entries(PREVIEW_OPTIONS).map(([name, {choices}]) => [
    name,
    parameters.get(name) ?? choices[0],
  ]);
  return Object.fromEntries(entries);
}

export const previewOptions = createStore(readPreviewOptions);
