import escape from 'escape-html';
import { approvalOf, checksOf, FACTS, type RecordedCheck } from './record';
import type { Selection } from './selection';

const STYLE = `
  body { font: 11pt/1.4 system-ui, sans-serif; color: #0b2f35; max-width: 48em; margin: 2em auto; padding: 0 1em }
  h2 { border-bottom: 2px solid; margin: 1.6em 0 0; break-after: avoid }
  h2, h3 { display: flex; justify-content: space-between; gap: 1em }
  h2 small { font-size: 11pt; align-self: end }
  h3 { font-size: 11pt; margin: 0 }
  article { border-bottom: 1px solid #bbb; padding: .6em 0; break-inside: avoid }
  p, ul { margin: .2em 0; overflow-wrap: anywhere }
  th, td { text-align: start; vertical-align: top; font-weight: normal; padding: .1em 1em .1em 0; white-space: pre-wrap }
  th { width: 55% } td { font-weight: 600 } table { width: 100% } .facts { color: #30484d; font-size: 9.5pt }`;

const own = (text: string | number) => `<bdi>${escape(String(text))}</bdi>`;

const articleOf = ({ step, outcome, facts, answers, notes }: RecordedCheck) => `
<article>
  <h3><span>${step}</span><span>${outcome}</span></h3>
  <p class="facts">${FACTS.filter((name) => facts[name] !== '')
    .map((name) => `${name}: ${own(facts[name])}`)
    .join(' · ')}</p>
  <table>${answers.map(({ question, answer }) => `<tr><th scope="row">${own(question)}<td>${own(answer || '–')}`).join('')}</table>
  <ul>${notes.map((note) => `<li>${own(note)}`).join('')}</ul>
</article>`;

export async function recordPage(selection: Selection): Promise<string> {
  const sections: string[] = [];
  const unchecked: string[] = [];
  for await (const { passage, scope } of selection.passages()) {
    const checks = checksOf(selection, scope);
    if (checks.length === 0) unchecked.push(own(passage.reference));
    else
      sections.push(
        `<h2>${own(passage.reference)}<small>${approvalOf(passage)}</small></h2>`,
        ...checks.map(articleOf),
      );
  }
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>Checking record: ${escape(selection.title)}</title>
<style>${STYLE}</style>
<h1>Checking record: ${own(selection.title)}</h1>
<p>As of ${selection.changedAt.toISOString().slice(0, 10)}. Spoken answers and notes can be heard in the app.</p>
${sections.join('\n')}
${unchecked.length > 0 ? `<h2>Not checked yet</h2><p>${unchecked.join('; ')}</p>` : ''}
`;
}
