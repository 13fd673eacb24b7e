import { ensureKoreanFont } from '@voucher/sandbox/testing/programs';
import { buildSites } from '../../scripts/sites';

export default async function setUp() {
  ensureKoreanFont();
  await buildSites();
}
