/** Splits a route's name, as in `GET /payments/:id`, and fills in its parameters. */
export function routeAddress(name: string, params: object = {}): { method: string; path: string } {
  const [method, template] = name.split(' ') as [string, string];
  const values = params as Record<string, unknown>;
  return {
    method,
    path: template.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(String(values[key]))),
  };
}
