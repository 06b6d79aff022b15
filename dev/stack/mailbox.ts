import { simpleParser } from 'mailparser';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

export interface Mail {
  path: string;
  recipient: string;
  subject: string;
  text: string;
}

/** The newest message in a Maildir, optionally among those sent to `recipient`. */
export async function readLatestMail(
  mailboxDirectory: string,
  recipient?: string,
): Promise<Mail | null> {
  const directory = join(mailboxDirectory, 'new');
  const files = readdirSync(directory)
    .map(name => join(directory, name))
    .map(path => ({ path, modifiedAtMs: statSync(path).mtimeMs }))
    .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
  for (const { path } of files) {
    const source = readFileSync(path, 'utf8');
    const envelopeRecipient = /^X-RcptTo: (.*)$/m.exec(source)?.[1] ?? '';
    if (recipient === undefined || envelopeRecipient === recipient) {
      const { subject = '', text = '' } = await simpleParser(source);
      return { path, recipient: envelopeRecipient, subject, text };
    }
  }
  return null;
}
