import { say } from '../log.ts';
import type { Settings } from '../settings.ts';

export interface Mailer {
  delivery: 'email' | 'terminal';
  sendCode: (email: string, code: string, lifetimeMinutes: number) => Promise<void>;
}

const terminal: Mailer = {
  delivery: 'terminal',
  sendCode: (email, code) => Promise.resolve(say(`Sign-in code for ${email}: ${code}`)),
};

/** Both languages, since nothing is known of the reader yet. */
function letter(code: string, minutes: number): { subject: string; text: string } {
  return {
    subject: `${code} · Virtual Queue sign-in code · رمز الدخول`,
    text: [
      `Your Virtual Queue sign-in code is ${code}`,
      `It works once, for ${minutes} minutes. If you did not ask for it, ignore this message.`,
      '',
      `رمز دخولك إلى Virtual Queue هو ${code}`,
      `يصلح لمرة واحدة خلال ${minutes} دقيقة. إن لم تطلبه فتجاهل هذه الرسالة.`,
    ].join('\n'),
  };
}

export function createMailer({ smtpUrl, mailFrom, publicUrl }: Settings): Mailer {
  if (!smtpUrl) return terminal;
  const from = mailFrom ?? `Virtual Queue <no-reply@${new URL(publicUrl ?? smtpUrl).hostname}>`;

  return {
    delivery: 'email',
    sendCode: async (email, code, lifetimeMinutes) => {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: 6000,
        greetingTimeout: 6000,
        socketTimeout: 6000,
      });
      await transport.sendMail({ from, to: { name: '', address: email }, ...letter(code, lifetimeMinutes) });
    },
  };
}
