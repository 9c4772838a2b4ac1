import {type ReactNode, useEffect, useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useStore} from 'zustand';
import {ThemeProvider} from '../design-system/ThemeProvider';
import {resolveLanguage} from '../i18n/resolveLanguage';
import type {Services} from '../service/services';
import {AppContext, useObservable} from '../store/AppContext';
import type {Stores} from '../store/createStores';

interface AppProvidersProps {
  services: Services;
  stores: Stores;
  children: ReactNode;
}

export function AppProviders({services, stores, children}: AppProvidersProps) {
  const {settings, i18n} = stores;
  const context = useMemo(() => ({services, stores}), [services, stores]);
  const themeName = useStore(settings, state => state.theme);
  const dyslexiaFont = useStore(settings, state => state.dyslexiaFont);
  const textScale = useObservable(services.textScale);
  const {languageTags} = useObservable(services.locale);
  const language = useStore(settings, state => resolveLanguage(state.language, languageTags));

  useEffect(() => {
    if (language !== i18n.language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return (
    <AppContext value={context}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider name={themeName} textScale={textScale} dyslexiaFont={dyslexiaFont}>
          {children}
        </ThemeProvider>
      </I18nextProvider>
    </AppContext>
  );
}
