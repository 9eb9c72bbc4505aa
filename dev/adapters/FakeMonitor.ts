/** Stands in for the network monitor or the foreground monitor. */
export class FakeMonitor {
  private readonly listeners = new Set<(value: boolean) => void>();

  readonly subscribe = (listener: (value: boolean) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emitValue(value: boolean): void {
    for (const listener of this.listeners) listener(value);
  }
}
