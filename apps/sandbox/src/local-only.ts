import { BlockList, isIPv6 } from 'node:net';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sendProblem } from './problems';

const LOCAL_HOST_NAMES = ['localhost', '127.0.0.1', '[::1]'];

/** The sandbox shows every SMS code and the demo operator's password to whoever reaches these. */
const LOCAL_ONLY_ROUTES = /^\/(sandbox|console|api\/operator)(\/|$)/;

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

function isFromLoopback({ socket: { remoteAddress = '' } }: FastifyRequest): boolean {
  return loopback.check(remoteAddress, isIPv6(remoteAddress) ? 'ipv6' : 'ipv4');
}

/**
 * Refuses other machines, and other Host names, through which a web page could reach loopback.
 * `phoneHost` is this machine's address on the local network; it opens the app and its API only.
 */
export function guardLocalRoutes(http: FastifyInstance, phoneHost?: string): void {
  http.addHook('onRequest', async (request, reply) => {
    const hostName = request.hostname.toLowerCase();
    if (isFromLoopback(request) && LOCAL_HOST_NAMES.includes(hostName)) return;
    if (hostName === phoneHost && !LOCAL_ONLY_ROUTES.test(request.routeOptions.url ?? '')) return;
    return sendProblem(reply, 403, {
      code: 'FORBIDDEN',
      title: 'The sandbox answers this only on its own machine, as localhost or 127.0.0.1.',
    });
  });
}
