import {writeFonts} from './writeFonts';
import {writeIcons} from './writeIcons';

writeFonts();
writeIcons();
