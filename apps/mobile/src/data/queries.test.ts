import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createQueries, readAgainAfter } from './queries';

test('a change that lands during the first read is not missed', async () => {
  let pending = 1;
  const queries = createQueries();
  const observer = new QueryObserver(queries, { queryKey: ['sync', 'status'], queryFn: async () => pending });
  const stopWatching = observer.subscribe(() => {});
  pending = 0;
  readAgainAfter({ type: 'sync' }, queries);
  await waitFor(() => expect(observer.getCurrentResult().data).toBe(0));
  stopWatching();
});
