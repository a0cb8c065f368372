import { SCOPE_PREFIX, TEAM_SCOPE } from '@obt/rules';
import type { Change } from '@obt/sync';
import { QueryClient, type Query } from '@tanstack/react-query';

/** Stands in a query key for "any passage". */
export const ALL_PASSAGES = 'passages';

/** A gloss can arrive after the passages that have its term. */
const hasGlosses = (scopes: Iterable<string>) => [...scopes].some((id) => id.startsWith(SCOPE_PREFIX.gloss));

function isHit([type, orgId, scope]: readonly unknown[], change: Change): boolean {
  if (change.type !== 'rows') return type === change.type;
  const touches = (id: unknown) => change.scopes === 'all' || change.scopes.has(String(id));
  if (type === 'people') return touches(TEAM_SCOPE);
  return (
    type === 'rows' &&
    orgId === change.orgId &&
    (scope === ALL_PASSAGES || touches(scope) || touches(TEAM_SCOPE) || hasGlosses(change.scopes))
  );
}

/** Queries read this phone's database, which says when it has changed and needs no network. */
export function createQueries(): QueryClient {
  const defaults = { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true } as const;
  return new QueryClient({ defaultOptions: { queries: defaults } });
}

export function readAgainAfter(change: Change, queries: QueryClient): void {
  const predicate = ({ queryKey }: Query) => isHit(queryKey, change);
  // A read under way may have missed the change, and only a watched one that has older data is started again.
  for (const query of queries.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' })) {
    const readAgain = () => queries.invalidateQueries({ queryKey: query.queryKey, exact: true });
    if (query.state.data === undefined || !query.isActive()) void query.promise?.then(readAgain, readAgain);
  }
  void queries.invalidateQueries({ predicate });
}
