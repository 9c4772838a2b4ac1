import type {NavigationContainerRefWithCurrent} from '@react-navigation/native';
import type {StackParamList} from './routes';

export function useInterstitialOnReaderExit(
  _navigationRef: NavigationContainerRefWithCurrent<StackParamList>,
): void {}
