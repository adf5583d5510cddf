import { once } from 'node:events';
import http from 'node:http';
import type net from 'node:net';
import { json } from 'node:stream/consumers';

/** The operator's SMS and push gateways, on loopback. */
export class Gateways {
  url: string;
  readonly received = { '/sms': [], '/push': [] };
  /** A call to one of these paths is recorded but never answered. */
  readonly stalledPaths = new Set<string>();

  private readonly server = http.createServer(async (request, response) => {
    this.received[request.url].push(await json(request));
    if (!this.stalledPaths.has(request.url)) response.end();
  });

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as net.AddressInfo).port}`;
  }

  getSignInCode(number: string): string {
    return this.received['/sms'].findLast((sms) => sms.to === number).body.match(/\d{6}/)[0];
  }

  stop() {
    this.server.close().closeAllConnections();
  }
}
