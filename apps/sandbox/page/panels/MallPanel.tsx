export function MallPanel(): null {
  return null;
}
