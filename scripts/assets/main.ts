import {writeFonts} from './writeFonts';

writeFonts();
