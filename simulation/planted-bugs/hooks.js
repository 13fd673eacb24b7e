import { BUGS, urlOf } from './bugs.js';

/** Module hooks that plant the bug named by PLANTED_BUG. They run beneath tsx, so they see the source as written. */

const bug = BUGS[process.env.PLANTED_BUG];

/** @type {import('node:module').LoadHook} */
export async function load(url, context, nextLoad) {
  const loaded = await nextLoad(url, context);
  if (url !== urlOf(bug).href) return loaded;
  return { ...loaded, source: String(loaded.source).replace(bug.right, bug.wrong) };
}
