import { createClient } from '../client';
import type { StartExtension } from '../extension';
import { cardNetwork } from './network';

/** Signs what the sandbox page's terminal sends, and passes it to the server's own routes. */
export const startCardTerminal: StartExtension = async () => ({
  serve(api, sandbox) {
    for (const operation of ['authorize', 'reverse'] as const)
      api.post(`/card-terminal/${operation}`, ({ body }) =>
        cardNetwork({ ...createClient(sandbox), context: sandbox.context }).call(
          `POST /card-network/${operation}`,
          { body: body as never },
        ),
      );
  },
});
