import type { Socket } from 'node:net';
import { Server, type Session } from 'ssh2';

import { formatBannerComment } from '@dev/simulator/firmware/doorctl';
import type { SimulatedController } from '@dev/simulator/simulatedController';

import { serveSftp } from './sftpSession';

export interface SshSessionOptions {
  controller: SimulatedController;
  privateHostKey: string;
  logEvent: (message: string) => void;
}

function serveChannel(session: Session, { controller, logEvent }: SshSessionOptions): void {
  session.on('sftp', (accept) => serveSftp(accept(), controller.files));
  session.on('exec', (accept, _reject, { command }) => {
    const channel = accept();
    const { stdout, stderr, exitCode } = controller.executeCommand(command);
    logEvent(`${command}: exit code ${exitCode}`);
    channel.stderr.write(stderr);
    channel.write(stdout);
    channel.exit(exitCode);
    channel.end();
  });
}

/** Each socket has its own `Server`, whose version line is fixed, because the hostname can change. */
export function serveSsh(socket: Socket, options: SshSessionOptions): void {
  const { controller, privateHostKey, logEvent } = options;
  const ident = `LatchwireSimulator ${formatBannerComment(controller)}`;
  const server = new Server({ hostKeys: [privateHostKey], ident }, (connection) => {
    connection.on('authentication', (context) => {
      if (context.method !== 'password') {
        context.reject(['password']);
      } else if (controller.acceptsLogin(context.username, context.password)) {
        logEvent(`Login accepted from ${socket.remoteAddress}`);
        context.accept();
      } else {
        logEvent(`Login rejected from ${socket.remoteAddress}`);
        context.reject(['password']);
      }
    });
    connection.on('session', (accept) => serveChannel(accept(), options));
    // Reading the host key ends the handshake early, which ssh2 reports as an error.
    connection.on('error', () => socket.destroy());
  });
  server.injectSocket(socket);
}
