import { AppText, Card, FactRow, LinkButton } from '@/components/common';
import type { Letterhead } from '@soleboard/core/records/parties';
import type { HireCharges } from '@soleboard/core/records/terms/hireTerms';
import { getCancellationForm, getCancellationNotice } from '@soleboard/core/signing/cancellation';
import { listChargeFacts, splitClauses, type Clause } from '@soleboard/core/terms/wording';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

const PREVIEW_CLAUSE_COUNT = 2;
const PREVIEW_LINE_COUNT = 4;

function listCancellationClauses(company: Letterhead): Clause[] {
  const { heading, instruction, addressee, prompts, footnote } = getCancellationForm(company);
  return [
    ...getCancellationNotice(company).map((section) => ({
      heading: section.heading,
      text: section.paragraphs.join('\n\n'),
    })),
    { heading, text: [instruction, addressee, ...prompts, footnote].join('\n') },
  ];
}

interface TermsWordingProps {
  termsText: string;
  charges: HireCharges | null;
  company: Letterhead;
  /** Adds the cancellation notice and form. */
  isPrivate: boolean;
  /** Shows only the first clauses until the reader asks for the rest. */
  isCollapsible: boolean;
}

export function TermsWording({
  termsText,
  charges,
  company,
  isPrivate,
  isCollapsible,
}: TermsWordingProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isPreview = isCollapsible && !isExpanded;
  const clauses = [...splitClauses(termsText), ...(isPrivate ? listCancellationClauses(company) : [])];
  return (
    <Card>
      {listChargeFacts(charges, isPrivate).map(([label, value]) => (
        <FactRow key={label} label={label} value={value} />
      ))}
      {(isPreview ? clauses.slice(0, PREVIEW_CLAUSE_COUNT) : clauses).map(({ heading, text }, index) => (
        <View key={index}>
          {heading !== null && <AppText variant="strong">{heading}</AppText>}
          <AppText numberOfLines={isPreview ? PREVIEW_LINE_COUNT : undefined}>{text}</AppText>
        </View>
      ))}
      {isCollapsible && (
        <LinkButton label={isExpanded ? 'Show less' : 'Read it all'} onPress={() => setIsExpanded(!isExpanded)} />
      )}
    </Card>
  );
}
