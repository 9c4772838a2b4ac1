/** Checks what can be checked of android/ and ios/ without the Android SDK or Xcode. */
import {checkAndroidProject} from './checkAndroidProject';
import {checkAutolinking} from './checkAutolinking';
import {checkCodegen} from './checkCodegen';
import {checkIosProject} from './checkIosProject';

const CHECKS = {
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    runCheck();
    console.log(`${name}: passed`);
  } catch (error) {
    console.error(`${name}: failed`, error);
    process.exitCode = 1;
  }
}
