import '../hermes/vm/phoneGlobals';
import {serveTask} from '../hermes/vm/serveTask';
import {extractFile} from './extractFile';

serveTask(extractFile);
