export function CardTerminalPanel(): null {
  return null;
}
