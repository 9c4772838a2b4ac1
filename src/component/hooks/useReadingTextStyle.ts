import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {useTheme} from '../../design-system/useTheme';
import {useSettings} from '../../store/AppContext';

/** The style of document text under the Appearance settings and the system text scale. */
export function useReadingTextStyle(sizeFactor = 1) {
  const {textScale, documentFontFamily} = useTheme();
  const [fontSize, lineSpacing, letterSpacing] = useSettings(
    useShallow(state => [state.fontSize, state.lineSpacing, state.letterSpacing] as const),
  );
  return useMemo(() => {
    const scaledFontSize = fontSize * textScale * sizeFactor;
    return {
      fontFamily: documentFontFamily,
      fontSize: scaledFontSize,
      lineHeight: Math.round(scaledFontSize * lineSpacing),
      letterSpacing: scaledFontSize * letterSpacing,
    };
  }, [documentFontFamily, fontSize, letterSpacing, lineSpacing, sizeFactor, textScale]);
}
