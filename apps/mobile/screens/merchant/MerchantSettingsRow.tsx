export function MerchantSettingsRow(): null {
  return null;
}
