import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {iosStringFiles} from './iosStrings';

for (const [path, content] of iosStringFiles()) {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, content);
}
