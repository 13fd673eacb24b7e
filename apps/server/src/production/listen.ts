import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { StartUpError } from './start-up-error';

/** Returns the port, which the system chooses when `port` is 0. */
export async function listen(http: FastifyInstance, host: string, port: number): Promise<number> {
  try {
    await http.listen({ host, port, listenTextResolver: () => 'Listening' });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new StartUpError(
      `Port ${port} is in use. Stop what is using it, or choose another port.`,
    );
  }
  return (http.server.address() as AddressInfo).port;
}
