/** Returns a function that runs an async operation once every earlier one has settled. */
export function createSerialQueue() {
  let lastOperation = Promise.resolve();
  return function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };
}
