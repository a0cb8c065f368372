import { planImport } from './index';

const readers = { decodeText: (bytes) => new TextDecoder('utf-8', { fatal: true }).decode(bytes) };

/** Plans files, given by name, as text or bytes. */
export async function plan(files, existing = [], more = {}) {
  const inputs = Object.entries(files).map(([name, content]) => {
    const bytes = Buffer.from(content);
    return { name, size: bytes.length, bytes: async () => bytes };
  });
  const made = await planImport(inputs, { id: 'test-project', credits: '' }, existing, { ...readers, ...more });
  return {
    ...made,
    passages: made.planned.map(({ content }) => content),
    codes: made.problems.map(({ row, code }) => [row, code].filter(Boolean).join(' ')),
    stored: made.planned.map(({ content, passageId, place }) => ({
      ...content,
      id: passageId,
      order: place.order,
      archived: false,
    })),
  };
}

export const refusalOf = (files, more) =>
  plan(files, [], more).catch((error) => error.refusal?.code ?? Promise.reject(error));
