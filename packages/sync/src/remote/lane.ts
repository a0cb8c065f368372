/** Runs one job at a time. Asking while it runs gets one more run, which everyone who asked meanwhile shares. */
export class Lane {
  private running: Promise<void> = Promise.resolve();
  private queued: Promise<void> | undefined;

  /** The job must not reject. */
  constructor(private readonly job: () => Promise<void>) {}

  run(): Promise<void> {
    this.queued ??= this.running.then(() => {
      this.queued = undefined;
      return this.job();
    });
    this.running = this.queued;
    return this.queued;
  }

  idle(): Promise<void> {
    return this.running;
  }
}
