import { colors, fontSizes, radii, space } from '@soleboard/core/brand/tokens';
import { joinParts } from '@soleboard/core/rules/text';
import { Fragment, type CSSProperties, type ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { MailLogo } from './logo';
import type { Mail } from './mailer';

export interface MailContent {
  subject: string;
  /** Plain text. Line breaks are kept. */
  paragraphs: string[];
  action?: { label: string; url: string };
  footer?: string;
}

/** Uses `br` elements because Outlook ignores `white-space`. */
function Paragraph({ text, style }: { text: string; style: CSSProperties }): ReactElement {
  return (
    <p style={style}>
      {text.split(/\r\n?|\n/).map((line, index) => (
        <Fragment key={index}>
          {index > 0 && <br />}
          {line}
        </Fragment>
      ))}
    </p>
  );
}

export function renderMail(
  senderName: string,
  { subject, paragraphs, action, footer }: MailContent,
  logo?: MailLogo | null,
): Omit<Mail, 'to'> {
  const html = renderToStaticMarkup(
    <html lang="en-GB">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body style={styles.body}>
        <div style={styles.card}>
          {logo && (
            <img
              src={`cid:${logo.attachment.cid}`}
              width={logo.width}
              height={logo.height}
              alt=""
              style={styles.logo}
            />
          )}
          <p style={styles.sender}>{senderName}</p>
          <h1 style={styles.heading}>{subject}</h1>
          {paragraphs.map((paragraph, index) => (
            <Paragraph key={index} text={paragraph} style={styles.paragraph} />
          ))}
          {action && (
            <a href={action.url} style={styles.button}>
              {action.label}
            </a>
          )}
          {footer && <Paragraph text={footer} style={styles.footer} />}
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
    overflowWrap: 'break-word',
  },
  card: {
    maxWidth: 520,
    margin: '0 auto',
    padding: space.xxl,
    background: colors.card,
    border: `1px solid ${colors.border}`,
    borderRadius: radii.card,
  },
  logo: { display: 'block', marginBottom: space.md },
  sender: {
    margin: 0,
    paddingBottom: space.md,
    borderBottom: `3px solid ${colors.brand}`,
    fontSize: fontSizes.heading,
    fontWeight: 700,
  },
  heading: { margin: `${space.xl}px 0 ${space.md}px`, fontSize: fontSizes.title },
  paragraph: { fontSize: fontSizes.body, lineHeight: 1.5 },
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
  footer: { marginBottom: 0, color: colors.secondary, fontSize: fontSizes.small, lineHeight: 1.5 },
} satisfies Record<string, CSSProperties>;
