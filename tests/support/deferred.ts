/** `Promise.withResolvers` needs Node 22. Until `resolve` is called, `promise` simulates a hang. */
export function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
