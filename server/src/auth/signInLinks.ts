import { MINUTE_MS } from '@soleboard/core/rules/calendar';
import { and, eq, gt } from 'drizzle-orm';
import { ApiError } from '../http/errors';
import { renderMail } from '../mail/renderMail';
import type { Services } from '../services';
import type { Task } from '../tasks/TaskQueue';
import { signInLinks } from './tables';
import { createToken, hashToken } from './tokens';

const LINK_LIFETIME_MINUTES = 15;

/** Creates the token at send time, so that the task queue never stores it. */
export const signInMailTask: Task<{ email: string }> = {
  name: 'sign-in-mail',
  retryLimit: 5,
  async run({ database, clock, mailer, settings }, { email }) {
    const token = createToken();
    const expiresAt = new Date(clock.now().getTime() + LINK_LIFETIME_MINUTES * MINUTE_MS).toISOString();
    await database.insert(signInLinks).values({ tokenHash: hashToken(token), email, expiresAt });
    const content = renderMail('Soleboard', {
      subject: 'Sign in to Soleboard',
      paragraphs: [
        `This link works once and lasts ${LINK_LIFETIME_MINUTES} minutes. You can also copy it and paste it into the app.`,
      ],
      action: { label: 'Sign in', url: `${settings.publicUrl}/app/sign-in?token=${token}` },
      footer: 'If you did not ask for this, you can ignore it.',
    });
    await mailer.send({ to: email, ...content });
  },
};

/** Deletes the link and returns its e-mail address. Throws 401 if `token` is unknown, used or expired. */
export async function consumeSignInLink({ database, clock }: Services, token: string): Promise<string> {
  const [link] = await database
    .delete(signInLinks)
    .where(and(eq(signInLinks.tokenHash, hashToken(token)), gt(signInLinks.expiresAt, clock.now().toISOString())))
    .returning();
  if (!link) throw new ApiError(401, 'linkExpired', 'That link has expired or has already been used.');
  return link.email;
}
