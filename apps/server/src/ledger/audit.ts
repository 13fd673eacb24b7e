import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { auditBank } from './audit-bank';
import { AUDIT_CHECKS } from './audit-checks';

const PROBLEMS_PER_CHECK = 20;

export interface AuditResult {
  ok: boolean;
  problems: string[];
}

/** Proves the books. It can run while the scheme is live: each check is one statement, so one snapshot. */
export async function audit(context: Context): Promise<AuditResult> {
  const problems: string[] = [];
  for (const [problem, query] of Object.entries(AUDIT_CHECKS)) {
    const { rows } = await context.db.execute(sql.raw(`${query} limit ${PROBLEMS_PER_CHECK}`));
    problems.push(...rows.map((row) => `${problem}: ${JSON.stringify(row)}`));
  }
  problems.push(...(await auditBank(context)).slice(0, PROBLEMS_PER_CHECK));
  return { ok: problems.length === 0, problems };
}
