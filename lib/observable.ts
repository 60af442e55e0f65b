// A value that tells its listeners when it is replaced.
export interface Readable<T> {
  get(): T;
  subscribe(listener: () => void): () => void;
}

export interface Observable<T> extends Readable<T> {
  set(value: T): void;
}

export function observable<T>(initial: T): Observable<T> {
  const listeners = new Set<() => void>();
  let current = initial;
  return {
    get: () => current,
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
