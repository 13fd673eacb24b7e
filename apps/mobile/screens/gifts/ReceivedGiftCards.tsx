export function ReceivedGiftCards(): null {
  return null;
}
