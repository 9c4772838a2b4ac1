import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';

/** A modal would otherwise stay above a screen that an incoming file opens. */
export function useCloseOnBlur(isOpen: boolean, onClose: () => void): void {
  const navigation = useContext(NavigationContext);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );
}
