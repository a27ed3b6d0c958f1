import { AppText, Card, Fill, Icon, Inline, LabelledText, Section } from '@/components/common';
import { MediaImage } from '@/components/media/MediaImage';
import { tones } from '@/theme';
import { siteSizes } from '@/theme/site';
import type { ChecklistItem } from '@soleboard/core/records/site/checklistItem';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { formatItemOutcome, type Fact } from '@soleboard/core/site/reportFacts';
import { isOpenDefect } from '@soleboard/core/site/reports';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Use it inside a `Card`. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <>
      {facts.map(([label, value]) => (
        <LabelledText key={label} label={label} text={value} />
      ))}
    </>
  );
}

export function ChecklistSummary({ items }: { items: readonly ChecklistItem[] }): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Section title="Checklist">
      <Card>
        {items.map((item, index) => {
          const tone = isOpenDefect(item) ? 'danger' : 'good';
          return (
            <Inline key={index}>
              <Icon name={tone === 'good' ? 'check-circle' : 'close-circle'} color={tones[tone].color} />
              <Fill>
                <AppText>{item.label}</AppText>
              </Fill>
              <AppText variant="caption" tone={tone}>
                {formatItemOutcome(item)}
              </AppText>
            </Inline>
          );
        })}
      </Card>
    </Section>
  );
}

interface SignatureRowProps {
  name: string;
  capacity: string;
  signedAt: string | null;
  mediaKey: string | null;
}

export function SignatureRow({ name, capacity, signedAt, mediaKey }: SignatureRowProps): ReactElement {
  return (
    <Inline>
      <Fill>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="small">{joinParts([capacity, signedAt && formatInstant(signedAt)], '\n')}</AppText>
      </Fill>
      {mediaKey !== null && (
        <MediaImage mediaKey={mediaKey} label={`Signature of ${name}`} fit="contain" style={styles.signature} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  signature: { width: siteSizes.signatureWidth, maxWidth: '40%', height: siteSizes.signatureHeight },
});
