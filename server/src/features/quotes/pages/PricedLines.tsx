import { shouldShowVat } from '@soleboard/core/quotes/offer';
import type { QuoteContent } from '@soleboard/core/records/quotes/quote';
import { describeLine, getReverseChargeNote, hasLongDescription } from '@soleboard/core/rules/lineText';
import { formatPence } from '@soleboard/core/rules/money';
import { listTotalRows } from '@soleboard/core/rules/totalRows';
import { calculateLinePence } from '@soleboard/core/rules/totals';
import type { ReactElement } from 'react';

export function PricedLines({ content: { offer, parties } }: { content: QuoteContent }): ReactElement {
  const showsVat = shouldShowVat(offer, parties.company);
  const reverseChargeNote = getReverseChargeNote(offer);
  return (
    <div className="card">
      {offer.lines.map((line, index) => (
        <div key={index} className={hasLongDescription(line) ? 'row line long' : 'row line'}>
          <strong className="typed">{line.desc}</strong>
          <p className="muted">{describeLine(line, showsVat)}</p>
          <span className="money">{formatPence(calculateLinePence(line))}</span>
        </div>
      ))}
      <div className="totals">
        {listTotalRows(offer, showsVat).map(({ label, pence, isEmphasised }) => (
          <p key={label} className={isEmphasised ? 'total emphasised' : 'total'}>
            <span>{label}</span>
            <span>{formatPence(pence)}</span>
          </p>
        ))}
        {reverseChargeNote && <p className="muted">{reverseChargeNote}</p>}
      </div>
    </div>
  );
}
