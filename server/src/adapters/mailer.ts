import { createTransport } from 'nodemailer';

/** A plain-text message to one recipient. */
export type Mail = { recipient: string; subject: string; body: string };

export type Mailer = { sendMail(mail: Mail): Promise<void> };

type SmtpOptions = {
  smtpUrl: string;
  sender: { name: string; address: string };
  replyAddress: string;
};

/** The defaults let one unresponsive connection hold a job for 10 minutes. */
const SMTP_TIMEOUTS_MS = { connectionTimeout: 30_000, socketTimeout: 60_000 };

export function createSmtpMailer({ smtpUrl, sender, replyAddress }: SmtpOptions): Mailer {
  const transport = createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS_MS });
  return {
    async sendMail({ recipient, subject, body }) {
      await transport.sendMail({
        from: sender,
        replyTo: replyAddress,
        to: recipient,
        subject,
        text: body,
      });
    },
  };
}
