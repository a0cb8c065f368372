import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { queriesFollowing } from './queries';

test('a change that lands during the first read is not missed', async () => {
  let emit;
  let pending = 1;
  const queries = queriesFollowing({ subscribe: (listener) => (emit = listener) });
  const observer = new QueryObserver(queries, { queryKey: ['sync', 'status'], queryFn: async () => pending });
  const stopWatching = observer.subscribe(() => {});
  pending = 0;
  emit({ type: 'sync' });
  await waitFor(() => expect(observer.getCurrentResult().data).toBe(0));
  stopWatching();
});
