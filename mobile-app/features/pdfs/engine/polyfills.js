// Even pdf.js's legacy build expects these two, which came with iOS 17.4.
function provide(owner, name, value) {
  if (!owner[name]) Object.defineProperty(owner, name, { value, writable: true, configurable: true });
}

provide(Promise, 'withResolvers', () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
});

provide(ArrayBuffer.prototype, 'transferToFixedLength', function copy(length = this.byteLength) {
  const bytes = new Uint8Array(length);
  bytes.set(new Uint8Array(this).subarray(0, length));
  return bytes.buffer;
});
