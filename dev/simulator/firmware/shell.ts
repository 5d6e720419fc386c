import type { CommandResult } from '@controller/transports';

import { createFailure, createSuccess, runDoorctl, type Device } from './doorctl';

export interface SimulatedFile {
  content: string;
  mode: number;
}

export type FileSystem = Map<string, SimulatedFile>;

function moveFile(files: FileSystem, sourcePath: string, targetPath: string): CommandResult {
  const file = files.get(sourcePath);
  if (!file) {
    return createFailure(`mv: cannot stat '${sourcePath}': No such file or directory`);
  }
  files.delete(sourcePath);
  files.set(targetPath, file);
  return createSuccess();
}

/** Knows `doorctl`, `mv -f` and `rm -f`, with unquoted operands. */
export function runShellCommand(device: Device, files: FileSystem, command: string): CommandResult {
  const [program, ...operands] = command.split(' ');
  const [flag, firstPath, secondPath] = operands;
  if (program === 'doorctl') {
    return runDoorctl(device, operands);
  }
  if (program === 'mv' && flag === '-f' && firstPath && secondPath) {
    return moveFile(files, firstPath, secondPath);
  }
  if (program === 'rm' && flag === '-f' && firstPath) {
    files.delete(firstPath);
    return createSuccess();
  }
  return createFailure(`sh: ${command}: not found`, 127);
}
