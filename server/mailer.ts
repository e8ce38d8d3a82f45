import nodemailer from 'nodemailer';

/** Shorter than the app's request timeout, so the app can name the mail server as the cause. */
const SMTP_TIMEOUT_MS = 7000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<unknown>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return nodemailer.createTransport(
    {
      url: smtpUrl,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
}
