const READS = ['get', 'getMany', 'list', 'buckets', 'summary', 'digest', 'scan'];

/** The same vault, adding to `types` each record type that is read through it. */
export function trackingReads(vault, types) {
  const tracked = { ...vault };
  for (const method of READS) {
    tracked[method] = (type, ...rest) => {
      types.add(type);
      return vault[method](type, ...rest);
    };
  }
  return tracked;
}
