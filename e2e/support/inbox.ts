import { expect } from '@playwright/test';
import { E2E_STACK } from '../../dev/environment';

export interface Mail {
  id: string;
  to: Array<{ address: string }>;
  subject: string;
  text: string;
}

async function listMails(recipient: string): Promise<Mail[]> {
  const response = await fetch(
    `http://127.0.0.1:${E2E_STACK.ports.inbox}/api/email`,
  );
  const mails: Mail[] = await response.json();
  return mails.filter(mail =>
    mail.to.some(({ address }) => address === recipient),
  );
}

/** Runs `action` and returns the mail that it sends to `recipient`. */
export async function receiveMail(
  recipient: string,
  action: () => Promise<unknown>,
): Promise<Mail> {
  const earlierIds = (await listMails(recipient)).map(mail => mail.id);
  const findNewMail = async () =>
    (await listMails(recipient)).find(mail => !earlierIds.includes(mail.id));
  await action();
  await expect.poll(findNewMail).toBeDefined();
  return (await findNewMail())!;
}

export async function receiveCode(
  recipient: string,
  action: () => Promise<unknown>,
): Promise<string> {
  return /\b\d{6}\b/.exec((await receiveMail(recipient, action)).text)![0];
}
