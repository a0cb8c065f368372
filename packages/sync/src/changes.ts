/** What the screens must read again. */
export type Change =
  | { type: 'rows'; orgId: string; scopes: ReadonlySet<string> | 'all' }
  | { type: 'people' }
  /** The outbox, the connection or the audio on this phone. */
  | { type: 'sync' };

export class Changes {
  private readonly listeners = new Set<(change: Change) => void>();

  subscribe(listener: (change: Change) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(...changes: Change[]): void {
    for (const change of changes) for (const listener of this.listeners) listener(change);
  }
}
