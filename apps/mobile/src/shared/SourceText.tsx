import type { KeyTerm, PassageText } from '@obt/rules';
import { highlightTerms, textDirection } from '@obt/scripture';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Span } from 'react-native';
import { Sheet, Stone, Text, usePalette } from '@/ui';

/** Users' text runs in the direction of its own language, whatever the app's. */
export const directionOf = (text: string) =>
  textDirection(text) === 'rtl' ? ({ writingDirection: 'rtl', textAlign: 'right' } as const) : undefined;

export function SourceText({ text: { sourceText, terms } }: { text: PassageText }) {
  const { soft, strong } = usePalette().tones.caution;
  const [shown, setShown] = useState<KeyTerm>();
  const segments = useMemo(() => highlightTerms(sourceText, terms), [sourceText, terms]);
  const highlight = { backgroundColor: soft, color: strong, textDecorationLine: 'underline' } as const;
  return (
    <Stone>
      <Text variant="scripture" style={directionOf(sourceText)}>
        {segments.map(({ text, termIndex }, index) =>
          termIndex === undefined ? (
            text
          ) : (
            <Span key={index} role="link" style={highlight} onPress={() => setShown(terms[termIndex])}>
              {text}
            </Span>
          ),
        )}
      </Text>
      {shown && <Gloss term={shown} onClose={() => setShown(undefined)} />}
    </Stone>
  );
}

export function Gloss({ term: { term, gloss }, onClose }: { term: KeyTerm; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={term} onClose={onClose}>
      <Stone>
        <Text variant="scripture" quiet={!gloss} style={directionOf(gloss)}>
          {gloss || t('passage.noGloss')}
        </Text>
      </Stone>
    </Sheet>
  );
}
