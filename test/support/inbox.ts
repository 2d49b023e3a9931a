import { EventEmitter, once } from 'node:events';
import { startMailCatcher, type CaughtMail, type MailCatcher } from '../../dev/mailCatcher';

interface CodeMail extends CaughtMail {
  code: string;
  link: string;
}

export interface Inbox extends MailCatcher {
  unread: CaughtMail[];
  /** Takes the oldest unread mail to this address, waiting for one if need be. */
  next(to: string): Promise<CodeMail>;
}

export async function openInbox(): Promise<Inbox> {
  const unread: CaughtMail[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  const catcher = await startMailCatcher((mail) => {
    unread.push(mail);
    arrivals.emit('mail');
  });

  async function next(to: string, signal = AbortSignal.timeout(30_000)): Promise<CodeMail> {
    const mail = unread.find((candidate) => candidate.to === to);
    if (!mail) return once(arrivals, 'mail', { signal }).then(() => next(to, signal));
    unread.splice(unread.indexOf(mail), 1);
    const link = mail.text.match(/https?:\S+/)?.[0] ?? '';
    return { ...mail, link, code: link.match(/code=(\w+)/)?.[1] ?? '' };
  }

  return { ...catcher, unread, next };
}
