import nodemailer from 'nodemailer';

export interface MailAttachment {
  filename: string;
  content: Buffer;
  /** The Content-ID of an image that the HTML shows inline. */
  cid?: string;
}

export interface Mail {
  /** The local part of the Message-ID. A retry repeats it, so that the recipient's server can discard a duplicate. */
  id?: string;
  to: string;
  /** The display name on the server's own sending address. */
  senderName: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  attachments?: MailAttachment[];
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** `mailFrom` is an address, with or without a display name. */
export function createSmtpMailer(smtpUrl: string, mailFrom: string): Mailer {
  const transport = nodemailer.createTransport(smtpUrl);
  const address = /<(.+)>/.exec(mailFrom)?.[1] ?? mailFrom;
  const [, domain] = address.split('@');
  return {
    async send({ id, senderName, ...mail }) {
      await transport.sendMail({
        ...mail,
        messageId: id && `<${id}@${domain}>`,
        from: { name: senderName, address },
        disableFileAccess: true,
        disableUrlAccess: true,
      });
    },
  };
}
