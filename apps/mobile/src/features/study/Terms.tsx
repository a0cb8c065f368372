import type { KeyTerm } from '@obt/rules';
import { topic } from '@obt/scripture';
import { readStudyAudio } from '@obt/sync';
import { useMemo, useState } from 'react';
import { useList } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Gloss } from '@/shared/Gloss';
import { Button, Row, Section } from '@/ui';

const FIRST_SHOWN = 8;

/** One button for each term, however many of its forms the text has. Those that can be heard show a loudspeaker. */
export function Terms({ terms, languageId }: { terms: KeyTerm[]; languageId: string }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState<KeyTerm>();
  const [showsAll, setShowsAll] = useState(false);
  const listed = useMemo(() => {
    const all = terms.map((term) => ({
      term,
      topics: [topic.term(languageId, term).scopeId, topic.gloss(term).scopeId],
    }));
    return all.filter(({ topics }, index) => all.findIndex((other) => other.topics[1] === topics[1]) === index);
  }, [terms, languageId]);
  const audio =
    useList(
      'studyAudio',
      readStudyAudio,
      listed.flatMap(({ topics }) => topics),
    ) ?? {};
  return (
    <Section title={t('passage.terms')}>
      <Row gap="s" wrap>
        {listed.slice(0, showsAll ? undefined : FIRST_SHOWN).map(({ term, topics }) => (
          <Button
            key={topics[1]}
            kind="caution"
            icon={topics.some((scopeId) => audio[scopeId]) ? 'loud' : 'term'}
            label={term.term}
            onPress={() => setShown(term)}
            style={{ maxWidth: '100%' }}
          />
        ))}
        {!showsAll && listed.length > FIRST_SHOWN && (
          <Button
            kind="bare"
            icon="down"
            label={t('study.moreTerms', { count: listed.length - FIRST_SHOWN })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Row>
      {shown && <Gloss term={shown} languageId={languageId} onClose={() => setShown(undefined)} />}
    </Section>
  );
}
