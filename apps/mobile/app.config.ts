import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: '시장상품권',
  slug: 'market-voucher',
  scheme: 'marketvoucher',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};

export default config;
