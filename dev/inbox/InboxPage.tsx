import { formatInstant } from '@soleboard/core/rules/calendar';
import { PageLayout } from '../../server/src/pages/PageLayout';
import type { ReactElement } from 'react';
import type { SampleLogin } from '../sample/logins';
import type { ReceivedMail } from './MailInbox';

export function InboxPage({
  messages,
  logins,
}: {
  messages: readonly ReceivedMail[];
  logins: readonly SampleLogin[];
}): ReactElement {
  const rows = messages.map((mail, index) => (
    <div key={index} className="row">
      <div className="grow">
        <a href={`/messages/${index}`}>
          <strong>{mail.subject}</strong>
        </a>
        <p className="muted">
          To {mail.recipient} · {mail.date && formatInstant(mail.date)}
        </p>
        {mail.attachments.map((attachment, attachmentIndex) => (
          <a key={attachmentIndex} className="muted" href={`/messages/${index}/attachments/${attachmentIndex}`}>
            {attachment.filename}
          </a>
        ))}
      </div>
    </div>
  ));
  return (
    <PageLayout title="Soleboard development inbox">
      <h1>Development inbox</h1>
      <h2>Sample company</h2>
      <form method="post" action="/sign-in" target="_blank" className="card">
        {logins.map(({ email, name, role }) => (
          <div key={email} className="row">
            <div className="grow">
              <strong>{name}</strong>
              <p className="muted">{email}</p>
            </div>
            <button className="button primary" name="email" value={email}>
              Sign in as {role}
            </button>
          </div>
        ))}
      </form>
      <h2>
        Mail (<a href="/">refresh</a>)
      </h2>
      {rows.length > 0 ? (
        <div className="card">{rows.reverse()}</div>
      ) : (
        <p className="muted">No mail has arrived yet.</p>
      )}
    </PageLayout>
  );
}
