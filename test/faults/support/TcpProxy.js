import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to the service at `targetUrl`, so that a test can cut that service off. */
export class TcpProxy {
  sockets = new Set();
  port = 0;

  constructor(targetUrl, defaultPort) {
    this.targetUrl = targetUrl;
    const { hostname, port } = new URL(targetUrl);
    this.server = createServer({ noDelay: true }, (socket) => {
      const target = connect({ host: hostname, port: Number(port || defaultPort), noDelay: true });
      this.sockets.add(socket);
      pipeline(socket, target, socket, () => this.sockets.delete(socket));
    });
  }

  /** Returns `targetUrl` with the proxy's address, which stays the same after `stop`. */
  async start() {
    if (!this.server.listening) await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = this.server.address().port;
    return Object.assign(new URL(this.targetUrl), { host: `127.0.0.1:${this.port}` }).href;
  }

  /** Cuts open connections and refuses new ones. */
  async stop() {
    const closed = once(this.server.close(), 'close');
    for (const socket of this.sockets) socket.destroy();
    await closed;
  }
}
