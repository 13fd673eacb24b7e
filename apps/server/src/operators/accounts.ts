import { eq, isNull } from 'drizzle-orm';
import { hashPassword } from '../confirmation/password-hash';
import type { Context } from '../platform/context';
import { newId } from '../platform/ids';
import { operatorSessions, operators } from './tables';

const USERNAME = /^[a-z0-9][a-z0-9._@-]{1,59}$/;
const PASSWORD = /^.{12,200}$/;

/** Adds an operator, or brings a removed one back with a new password. Throws with the cause. */
export async function addOperator(
  { db, keys, clock }: Pick<Context, 'db' | 'keys' | 'clock'>,
  given: { username: string; password: string },
): Promise<void> {
  const username = given.username.toLowerCase();
  if (!USERNAME.test(username))
    throw new Error('A username is 2 to 60 Latin letters, digits or any of . _ @ -');
  if (!PASSWORD.test(given.password)) throw new Error('A password is 12 to 200 characters.');

  const passwordHash = await hashPassword(keys, given.password);
  const { rowCount } = await db
    .insert(operators)
    .values({ id: newId(), username, passwordHash, createdAt: clock.now() })
    .onConflictDoUpdate({
      target: operators.username,
      set: { passwordHash },
      setWhere: isNull(operators.passwordHash),
    });
  if (rowCount === 0) throw new Error(`The operator ${username} exists already.`);
}

/** Ends the operator's sessions and their password at once. */
export async function removeOperator({ db }: Pick<Context, 'db'>, username: string): Promise<void> {
  await db.transaction(async (transaction) => {
    const [removed] = await transaction
      .update(operators)
      .set({ passwordHash: null })
      .where(eq(operators.username, username.toLowerCase()))
      .returning();
    if (!removed) throw new Error(`There is no operator ${username}.`);
    await transaction.delete(operatorSessions).where(eq(operatorSessions.operatorId, removed.id));
  });
}
