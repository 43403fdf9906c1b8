import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(config) {
  const transport = nodemailer.createTransport(
    {
      url: config.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: config.MAIL_FROM },
  );
  return { send: ({ to, subject, text }) => transport.sendMail({ to, subject, text }) };
}
