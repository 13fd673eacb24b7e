export function RecentRecipients(): null {
  return null;
}
