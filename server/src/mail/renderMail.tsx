import { colors, fontSizes, radii, space } from '@soleboard/core/brand/tokens';
import { joinParts } from '@soleboard/core/rules/text';
import type { CSSProperties } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Mail } from './mailer';

export interface MailContent {
  subject: string;
  /** Plain text. Line breaks are kept. */
  paragraphs: string[];
  action?: { label: string; url: string };
  footer?: string;
}

export function renderMail(senderName: string, { subject, paragraphs, action, footer }: MailContent): Omit<Mail, 'to'> {
  const html = renderToStaticMarkup(
    <html lang="en-GB">
      <body style={styles.body}>
        <div style={styles.card}>
          <p style={styles.sender}>{senderName}</p>
          <h1 style={styles.heading}>{subject}</h1>
          {paragraphs.map((paragraph, index) => (
            <p key={index} style={styles.paragraph}>
              {paragraph}
            </p>
          ))}
          {action && (
            <a href={action.url} style={styles.button}>
              {action.label}
            </a>
          )}
          {footer && <p style={styles.footer}>{footer}</p>}
        </div>
      </body>
    </html>,
  );
  const text = joinParts([...paragraphs, action && `${action.label}: ${action.url}`, footer], '\n\n');
  return { senderName, subject, text, html: `<!doctype html>${html}` };
}

const styles = {
  body: {
    margin: 0,
    padding: space.lg,
    background: colors.page,
    color: colors.ink,
    fontFamily: 'Inter, Arial, sans-serif',
  },
  card: {
    maxWidth: 520,
    margin: '0 auto',
    padding: space.xxl,
    background: colors.card,
    border: `1px solid ${colors.border}`,
    borderRadius: radii.card,
  },
  sender: {
    margin: 0,
    paddingBottom: space.md,
    borderBottom: `3px solid ${colors.brand}`,
    fontSize: fontSizes.heading,
    fontWeight: 700,
  },
  heading: { margin: `${space.xl}px 0 ${space.md}px`, fontSize: fontSizes.title },
  paragraph: { fontSize: fontSizes.body, lineHeight: 1.5, whiteSpace: 'pre-line' },
  button: {
    display: 'inline-block',
    margin: `${space.sm}px 0`,
    padding: `14px ${space.xxl}px`,
    background: colors.ink,
    color: colors.card,
    borderRadius: radii.capsule,
    fontWeight: 600,
    textDecoration: 'none',
  },
  footer: { marginBottom: 0, color: colors.secondary, fontSize: fontSizes.small },
} satisfies Record<string, CSSProperties>;
