import { once } from 'node:events';
import net from 'node:net';

/** A TCP proxy on loopback that loses responses and connections on demand. */
export class FaultyProxy {
  url: string;
  /** While true, each new connection is closed at once. */
  isRefusing = false;
  private trigger: { text: string; resolve: () => void } | undefined;
  private readonly sockets = new Set<net.Socket>();
  private readonly server = net.createServer({ noDelay: true }, (client) =>
    this.isRefusing ? client.destroy() : this.forwardConnection(client),
  );

  constructor(private readonly target: net.NetConnectOpts) {}

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as net.AddressInfo).port}`;
  }

  dropConnections() {
    for (const socket of this.sockets) socket.destroy();
  }

  /** Resolves once the server has sent `text`, which is lost along with every connection. */
  dropOnResponse(text: string): Promise<void> {
    return new Promise((resolve) => (this.trigger = { text, resolve }));
  }

  stop() {
    this.server.close();
    this.dropConnections();
  }

  private forwardConnection(client: net.Socket) {
    const upstream = net.connect({ ...this.target, noDelay: true });
    client.pipe(upstream);
    upstream.on('data', (chunk) => {
      if (this.trigger && chunk.includes(this.trigger.text)) {
        this.dropConnections();
        this.trigger.resolve();
        this.trigger = undefined;
      } else {
        client.write(chunk);
      }
    });
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      this.sockets.add(socket);
      socket.on('error', () => peer.destroy());
      socket.on('close', () => {
        this.sockets.delete(socket);
        peer.end();
      });
    }
  }
}
