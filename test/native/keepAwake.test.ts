import type {KeepAwakeService} from '../../src/service/device';
import {installFakePhone} from './support/installFakePhone';

test.each([
  [true, 'activate'],
  [false, 'deactivate'],
] as const)('setKeepAwake(%s) calls %s', (isEnabled, methodName) => {
  const nativeModule = installFakePhone('ios').modules.ReactNativeKCKeepAwake;
  const keepAwake: KeepAwakeService = require('../../src/native/keepAwake').keepAwake;
  keepAwake.setKeepAwake(isEnabled);
  expect(nativeModule[methodName]).toHaveBeenCalledTimes(1);
});
