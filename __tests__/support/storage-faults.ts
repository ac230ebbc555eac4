/** Lets the next `allowedWriteCount` writes succeed and rejects every later one, which simulates a killed process. */
export function rejectWritesAfter(storage, allowedWriteCount) {
  const firstRejectedIndex = storage.writeCount + allowedWriteCount;
  storage.shouldFailWrite = (writeIndex) => writeIndex >= firstRejectedIndex;
}
