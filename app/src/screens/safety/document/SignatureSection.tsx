import { Button, ListRow, RowCard, Section } from '@/components/common';
import { SignatureSheet } from '@/components/fields';
import { MediaImage } from '@/components/media/MediaImage';
import { signSafetyDoc } from '@/services/safetyService';
import { safetySizes } from '@/theme/safety';
import { MAX_SIGNATURE_COUNT } from '@soleboard/core/records/safety/safetyDoc';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import { getCapacity, listPendingSigners, type SafetyDoc, type Signer } from '@soleboard/core/safety/safetyDoc';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PersonSheet } from '../form/PersonSheet';

/** Lists who has signed and who has still to, so that one phone can be passed round the gang. */
export function SignatureSection({ safetyDoc }: { safetyDoc: SafetyDoc }): ReactElement {
  const { id, kind, signatures, voidedAt } = safetyDoc;
  const [isChoosing, setIsChoosing] = useState(false);
  const [signer, setSigner] = useState<Signer | null>(null);
  const canSign = !voidedAt && signatures.length < MAX_SIGNATURE_COUNT;
  const pendingSigners = canSign ? listPendingSigners(safetyDoc) : [];

  return (
    <Section
      title={
        pendingSigners.length > 0
          ? `Signatures · ${signatures.length} of ${signatures.length + pendingSigners.length}`
          : 'Signatures'
      }
      hint={safetyForms[kind].declaration}
      link={canSign && { label: 'Add signature', onPress: () => setIsChoosing(true) }}
    >
      <RowCard>
        {signatures.map(({ name, imageKey, signedAt }, index) => (
          <ListRow
            key={index}
            title={name}
            subtitle={`${getCapacity(safetyDoc, index)} · ${formatInstant(signedAt, 'D MMM, HH:mm')}`}
            trailing={
              imageKey ? (
                <MediaImage mediaKey={imageKey} label={`Signature of ${name}`} fit="contain" style={styles.signature} />
              ) : null
            }
          />
        ))}
        {pendingSigners.map((person) => (
          <ListRow
            key={person.userId ?? person.name}
            title={person.name}
            subtitle="Not yet signed"
            trailing={
              <Button
                variant="secondary"
                icon="draw-pen"
                label="Sign"
                accessibilityLabel={`Sign as ${person.name}`}
                onPress={() => setSigner(person)}
              />
            }
          />
        ))}
      </RowCard>
      {isChoosing && (
        <PersonSheet
          title="Who is signing?"
          excluded={signatures}
          onSelect={setSigner}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {signer && (
        <SignatureSheet
          title={`Sign as ${signer.name}`}
          onSign={(imageKey) => signSafetyDoc(id, safetyDoc, { userId: signer.userId, name: signer.name, imageKey })}
          onClose={() => setSigner(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  signature: { width: safetySizes.signatureWidth, height: safetySizes.signatureHeight },
});
