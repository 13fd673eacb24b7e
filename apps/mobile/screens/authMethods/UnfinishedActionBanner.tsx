export function UnfinishedActionBanner(): null {
  return null;
}
