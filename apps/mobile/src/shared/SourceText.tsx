import type { KeyTerm } from '@obt/rules';
import { highlightTerms, withVerseNumbers } from '@obt/scripture';
import type { PassageView } from '@obt/sync';
import { useMemo, useState } from 'react';
import { Text as Span, StyleSheet } from 'react-native';
import { Stone, Text, type, usePalette, useType } from '@/ui';
import { directionOf } from './direction';
import { Gloss } from './Gloss';

export function SourceText({ view: { text, project } }: { view: PassageView }) {
  const { tones, quietInk } = usePalette();
  const numberSize = StyleSheet.flatten(useType(type.tag).style).fontSize;
  const [shown, setShown] = useState<KeyTerm>();
  const segments = useMemo(() => (text ? highlightTerms(text.sourceText, text.terms) : []), [text]);
  if (!text?.sourceText) return null;
  const highlight = {
    backgroundColor: tones.caution.soft,
    color: tones.caution.strong,
    textDecorationLine: 'underline',
  } as const;
  const number = { fontFamily: type.tag.fontFamily, fontSize: numberSize, color: quietInk };
  return (
    <Stone>
      <Text variant="scripture" style={directionOf(text.sourceText)}>
        {segments.map(({ text: words, termIndex }, index) =>
          termIndex === undefined ? (
            withVerseNumbers(words).map((part, at) =>
              part.isNumber ? <Span key={`${index} ${at}`} style={number}>{`${part.text}\u00a0`}</Span> : part.text,
            )
          ) : (
            <Span key={index} role="link" style={highlight} onPress={() => setShown(text.terms[termIndex])}>
              {words}
            </Span>
          ),
        )}
      </Text>
      {shown && <Gloss term={shown} languageId={project.languageId} onClose={() => setShown(undefined)} />}
    </Stone>
  );
}
