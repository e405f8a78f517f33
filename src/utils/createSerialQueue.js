/** Returns `enqueue(operation)`, which starts each asynchronous operation once the previous one has settled. */
export function createSerialQueue() {
  let lastOperation = Promise.resolve();
  return function enqueue(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  };
}
