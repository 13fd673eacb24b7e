/** False for what is no web address, such as the `null` origin of a sandboxed frame. */
export function sameOrigin(address: string, other: string): boolean {
  try {
    const { origin } = new URL(address);
    return origin !== 'null' && origin === new URL(other).origin;
  } catch {
    return false;
  }
}
