import { randomInt, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { CODE_LENGTH, CODE_LIFE_MIN, MAX_CODE_TRIES } from '@pace/core/account/limits';
import { MS_PER_MIN } from '@pace/core/time/instant';
import type { CodePurpose } from '../account/tables';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';
import type { Mailer } from '../mail/mailer';
import { writeCodeMail } from './codeMail';

export interface MailedCodes {
  /** Queues the mail. It replaces the address's earlier code for the same purpose. */
  send(email: string, purpose: CodePurpose): Promise<void>;
  /** Uses the code up, or answers 400. */
  spend(email: string, purposes: CodePurpose[], code: string): Promise<void>;
  /** Drops the address's codes and the mail that still waits. */
  forget(email: string): Promise<void>;
}

/** An hour of tries rides out a mail server's outage; after that nobody is still waiting. */
const MAIL_RETRIES = { retryLimit: 240, retryDelaySec: 15 };
const UNSENT_LIFE_MIN = 120;

function minutesFromNow({ clock }: ServerContext, minutes: number): Date {
  return new Date(clock.now().getTime() + minutes * MS_PER_MIN);
}

/** The code is drawn only now, so no job holds it and its ten minutes start when it is sent. */
async function mailCode(context: ServerContext, mailer: Mailer, id: string): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const wanted = await context.db
    .updateTable('mailed_codes')
    .set({ code_hash: await hash(code), expires_at: minutesFromNow(context, CODE_LIFE_MIN) })
    .where('id', '=', id)
    .returning(['email', 'purpose'])
    .executeTakeFirst();
  if (wanted) await mailer.send(writeCodeMail(context.settings.publicUrl, wanted, code));
}

async function spendCode(
  { db, clock }: ServerContext,
  email: string,
  purposes: CodePurpose[],
  code: string,
): Promise<void> {
  // The try is counted before it is checked, so that parallel guesses get no more than five.
  const candidates = await db
    .updateTable('mailed_codes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email', '=', email)
    .where('purpose', 'in', purposes)
    .where('tries', '<', MAX_CODE_TRIES)
    .where('expires_at', '>', clock.now())
    .returning(['id', 'code_hash'])
    .execute();
  for (const { id, code_hash } of candidates) {
    if (!code_hash || !(await verify(code_hash, code))) continue;
    const spent = await db.deleteFrom('mailed_codes').where('id', '=', id).executeTakeFirst();
    if (spent.numDeletedRows > 0) return;
  }
  const message = 'That code is wrong or has expired. Use the newest e-mail, or send a new code.';
  throw new ApiError(400, 'wrong_code', message);
}

export async function startMailedCodes(
  context: ServerContext,
  mailer: Mailer,
): Promise<MailedCodes> {
  const { db, jobs } = context;
  const mailsToAddress = context.throttle({ name: 'mail', limit: 10, windowSec: 3600 });
  const queue = await jobs.defineQueue('mail', MAIL_RETRIES, (id) => mailCode(context, mailer, id));
  return {
    async send(email, purpose) {
      await mailsToAddress.consume(email);
      const expires_at = minutesFromNow(context, UNSENT_LIFE_MIN);
      const unsent = { id: randomUUID(), code_hash: null, tries: 0, expires_at };
      await db
        .insertInto('mailed_codes')
        .values({ email, purpose, ...unsent })
        .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(unsent))
        .execute();
      await queue.add(unsent.id);
    },
    spend: (email, purposes, code) => spendCode(context, email, purposes, code),
    async forget(email) {
      const codes = db.deleteFrom('mailed_codes').where('email', '=', email).returning('id');
      for (const { id } of await codes.execute()) await queue.remove(id);
    },
  };
}
