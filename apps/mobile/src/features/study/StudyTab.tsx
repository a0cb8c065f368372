import type { KeyTerm } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/data';
import { PassageScreen } from '@/shared/PassageScreen';
import { directionOf, Gloss, SourceText } from '@/shared/SourceText';
import { Banner, Button, Row, Section, Stone, Text } from '@/ui';

export function StudyTab({ view }: { view: PassageView }) {
  const { t } = useTranslation();
  const isAdmin = useCan('manage');
  const [shown, setShown] = useState<KeyTerm>();
  const { text, passage } = view;
  return (
    <PassageScreen view={view}>
      {text?.sourceText ? <SourceText text={text} /> : <Banner icon="book" tone="plain" text={t('passage.noSource')} />}
      {text && text.terms.length > 0 && (
        <Section title={t('passage.terms')}>
          <Row gap="s" wrap>
            {text.terms.map((term, index) => (
              <Button
                key={index}
                kind="caution"
                icon="term"
                label={term.term}
                onPress={() => setShown(term)}
                style={{ maxWidth: '100%' }}
              />
            ))}
          </Row>
        </Section>
      )}
      {text?.guide ? (
        <Section title={t('passage.guide')}>
          <Stone>
            <Text style={directionOf(text.guide)}>{text.guide}</Text>
          </Stone>
        </Section>
      ) : null}
      {isAdmin && (
        <Button
          kind="bare"
          icon="edit"
          label={t('passage.edit')}
          onPress={() => router.push(`/setup/passage/${passage.id}`)}
        />
      )}
      {shown && <Gloss term={shown} onClose={() => setShown(undefined)} />}
    </PassageScreen>
  );
}
