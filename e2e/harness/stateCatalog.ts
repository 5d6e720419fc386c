import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { AppDriver } from './AppDriver';

export interface ScreenState {
  name: string;
  /** Launches the app, and resolves when the state is on screen. */
  open: (app: AppDriver) => Promise<void>;
}

const STATES_DIRECTORY = path.resolve(__dirname, '../states');
const loadModule = createRequire(__filename);

/** The `states` export of every file in e2e/states, named `<file>-<state>`. */
export function listScreenStates(): ScreenState[] {
  return readdirSync(STATES_DIRECTORY).flatMap((fileName) => {
    const states: ScreenState[] = loadModule(path.join(STATES_DIRECTORY, fileName)).states;
    return states.map(({ name, open }) => ({ name: `${path.parse(fileName).name}-${name}`, open }));
  });
}
