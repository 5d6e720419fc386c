import { posix } from 'node:path';
import { utils, type Attributes, type SFTPWrapper } from 'ssh2';

import { CONFIG_DIRECTORY } from '@dev/simulator/firmware/doorctl';
import type { FileSystem, SimulatedFile } from '@dev/simulator/firmware/shell';

const { OPEN_MODE, STATUS_CODE } = utils.sftp;
const DEFAULT_FILE_MODE = 0o644;
const REGULAR_FILE_TYPE = 0o100000;

function createAttributes({ content, mode }: SimulatedFile): Attributes {
  const size = Buffer.byteLength(content);
  return { mode: REGULAR_FILE_TYPE | mode, size, uid: 0, gid: 0, atime: 0, mtime: 0 };
}

/** Serves the requests that an upload takes. A file's handle is its path. */
export function serveSftp(sftp: SFTPWrapper, files: FileSystem): void {
  // A write can end inside a UTF-8 sequence, so the bytes are kept until the file closes.
  const writtenBytesByPath = new Map<string, Buffer>();

  function updateFile(
    requestId: number,
    handle: Buffer | string,
    changes: Partial<SimulatedFile>,
  ): void {
    const file = files.get(handle.toString());
    if (file) {
      Object.assign(file, changes);
    }
    sftp.status(requestId, file ? STATUS_CODE.OK : STATUS_CODE.NO_SUCH_FILE);
  }

  function setMode(
    requestId: number,
    handle: Buffer | string,
    { mode }: Partial<Attributes>,
  ): void {
    updateFile(requestId, handle, mode === undefined ? {} : { mode: mode & 0o777 });
  }

  function sendAttributes(requestId: number, handle: Buffer | string): void {
    const file = files.get(handle.toString());
    if (file) {
      sftp.attrs(requestId, createAttributes(file));
    } else {
      sftp.status(requestId, STATUS_CODE.NO_SUCH_FILE);
    }
  }

  sftp.on('OPEN', (requestId, filePath, flags, { mode }: Partial<Attributes>) => {
    if (!filePath.startsWith(`${CONFIG_DIRECTORY}/`)) {
      sftp.status(requestId, STATUS_CODE.PERMISSION_DENIED);
      return;
    }
    const file = files.get(filePath) ?? { content: '', mode: mode ?? DEFAULT_FILE_MODE };
    const content = flags & OPEN_MODE.TRUNC ? '' : file.content;
    files.set(filePath, { ...file, content });
    writtenBytesByPath.set(filePath, Buffer.from(content));
    sftp.handle(requestId, Buffer.from(filePath));
  });
  sftp.on('WRITE', (requestId, handle, offset, chunk) => {
    const oldBytes = writtenBytesByPath.get(handle.toString()) ?? Buffer.alloc(0);
    const tail = oldBytes.subarray(offset + chunk.length);
    const newBytes = Buffer.concat([oldBytes.subarray(0, offset), chunk, tail]);
    writtenBytesByPath.set(handle.toString(), newBytes);
    updateFile(requestId, handle, { content: newBytes.toString() });
  });
  sftp.on('CLOSE', (requestId, handle) => {
    writtenBytesByPath.delete(handle.toString());
    sftp.status(requestId, STATUS_CODE.OK);
  });
  sftp.on('REALPATH', (requestId, filePath) => {
    const filename = posix.resolve('/', filePath);
    const attrs = createAttributes({ content: '', mode: DEFAULT_FILE_MODE });
    sftp.name(requestId, [{ filename, longname: filename, attrs }]);
  });
  sftp.on('SETSTAT', setMode).on('FSETSTAT', setMode);
  sftp.on('STAT', sendAttributes).on('LSTAT', sendAttributes).on('FSTAT', sendAttributes);
  sftp.on('end', () => sftp.end());
}
