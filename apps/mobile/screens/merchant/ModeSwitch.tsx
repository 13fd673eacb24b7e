export function ModeSwitch(): null {
  return null;
}
