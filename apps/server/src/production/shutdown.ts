import { SECOND_MS } from '@voucher/core';
import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

/** Under the 30 seconds after which most process managers kill. */
const CLOSING_TIME_MS = 25 * SECOND_MS;

/** Runs `close` on a signal or an uncaught error, and then ends the process. */
export function closeOnSignal(close: () => Promise<unknown>): void {
  closeWithGrace(
    // Ctrl-C arrives twice: from the terminal, and from npm or the primary process.
    { delay: CLOSING_TIME_MS, onSecondSignal() {} },
    async ({ err }) => {
      if (err) console.error(err.stack);
      await close();
    },
  );
}

/** A kept-alive connection whose request ends during shutdown would hold the server open. */
export function endConnectionsWhenClosing(http: FastifyInstance): void {
  http.addHook('onSend', (_request, reply, payload, done) => {
    if (!http.server.listening) reply.header('connection', 'close');
    done(null, payload);
  });
}
