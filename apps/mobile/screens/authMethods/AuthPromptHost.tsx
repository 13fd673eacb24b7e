export function AuthPromptHost(): null {
  return null;
}
