import { readdirSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const OWN_ORIGIN_ONLY =
  "default-src 'self'; img-src 'self' blob: data:; style-src 'self' 'unsafe-inline'; base-uri 'none'; form-action 'self'";

const SITES = {
  /** The sandbox page frames the app. */
  app: { prefix: '', policy: "frame-ancestors 'self'" },
  /** A licence is fetched with the operator's token, and shown from a blob. */
  console: {
    prefix: '/console',
    policy: `${OWN_ORIGIN_ONLY}; frame-src blob:; object-src blob:; frame-ancestors 'none'`,
  },
  sandbox: { prefix: '/sandbox', policy: `${OWN_ORIGIN_ONLY}; frame-ancestors 'none'` },
};

/** The folder of each built site that is to be served. */
export type Sites = Partial<Record<keyof typeof SITES, string>>;

/** The builds put a content hash in the name of every file under these folders. */
const HASHED_FILE = /^(assets|_expo)\//;
/** What is missing here is a mistake, never one of the site's own pages. */
const NOT_A_PAGE = /^(api|assets|_expo)(\/|$)|\.\w+$/;

function filesUnder(root: string): Set<string> {
  return new Set(
    readdirSync(root, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => relative(root, join(parentPath, name)).replaceAll(sep, '/')),
  );
}

/** Serves single-page sites: a path that names no file gets the site's index.html. */
export function serveSites(http: FastifyInstance, sites: Sites): void {
  for (const [name, root] of Object.entries(sites)) {
    const { prefix, policy } = SITES[name as keyof Sites];
    const files = filesUnder(root);

    http.register(async (site) => {
      await site.register(fastifyStatic, {
        root,
        serve: false,
        preCompressed: true,
        cacheControl: false,
      });
      const options = { schema: { hide: true } };
      if (prefix)
        site.get(prefix, options, (request, reply) =>
          reply.redirect(`${prefix}/${request.url.replace(/^[^?]*/, '')}`),
        );
      site.get<{ Params: { '*': string } }>(`${prefix}/*`, options, (request, reply) => {
        const path = request.params['*'];
        if (!files.has(path) && NOT_A_PAGE.test(path)) return reply.callNotFound();
        return reply
          .headers({
            'cache-control': HASHED_FILE.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
            'content-security-policy': policy,
            vary: 'accept-encoding',
          })
          .sendFile(files.has(path) ? path : 'index.html');
      });
    });
  }
}
