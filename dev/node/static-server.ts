import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

export interface StaticServer {
  origin: string;
  close(): void;
}

/** Serves the output of `npm run build:dev` on a free loopback port. */
export async function startDevBuildServer(): Promise<StaticServer> {
  const server = createServer(
    sirv(path.resolve(__dirname, '../dist'), { single: true, dev: true }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
