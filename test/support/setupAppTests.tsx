import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 30_000});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal never reports its dismissal, which iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const {createElement, useEffect, useEffectEvent} = require('react');
  function PresentedModal({onDismiss, ...props}) {
    const reportDismissal = useEffectEvent(() => {
      if (require('react-native').Platform.OS === 'ios') {
        onDismiss?.();
      }
    });
    useEffect(() => () => reportDismissal(), []);
    return createElement('Modal', props);
  }
  return {
    __esModule: true,
    default: props => (props.visible ? createElement(PresentedModal, props) : null),
  };
});
