export function SignInFlow(): null {
  return null;
}
