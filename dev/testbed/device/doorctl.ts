import { runDoorctl } from '@dev/simulator/firmware/doorctl';

import { assertInsideTestbed } from '../isolation';
import { loadLinuxDevice } from './linuxDevice';

assertInsideTestbed();
const { stdout, stderr, exitCode } = runDoorctl(loadLinuxDevice(), process.argv.slice(2));
process.stdout.write(stdout);
process.stderr.write(stderr);
process.exitCode = exitCode;
