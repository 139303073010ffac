import type { Mail, Mailer } from '../../server/src/adapters/mailer';

export class FakeMailer implements Mailer {
  sentMails: Mail[] = [];
  isFailing = false;

  async sendMail(mail: Mail): Promise<void> {
    if (this.isFailing) throw new Error(`450 Mailbox unavailable: ${mail.recipient}`);
    this.sentMails.push(mail);
  }
}
