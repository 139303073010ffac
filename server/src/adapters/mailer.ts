import { createTransport } from 'nodemailer';

/** A plain-text message to one recipient. */
export type Mail = { recipient: string; subject: string; body: string };

export type Mailer = { sendMail(mail: Mail): Promise<void> };

type SmtpOptions = {
  smtpUrl: string;
  sender: { name: string; address: string };
  replyAddress: string;
};

export function createSmtpMailer({ smtpUrl, sender, replyAddress }: SmtpOptions): Mailer {
  const transport = createTransport(smtpUrl);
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
