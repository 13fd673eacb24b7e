export function PayQrScreen(): null {
  return null;
}
