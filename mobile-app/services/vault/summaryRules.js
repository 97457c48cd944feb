// Each rule says how one stored figure for a bucket follows from its last value and the changes.

const countRule = (type) => ({
  name: `${type.name}.count`,
  next: ({ last = 0, bucket, changes }) =>
    changes.reduce((count, change) => count + (change.bucket === bucket) - (change.lastBucket === bucket), last) ||
    undefined,
});

const summaryRule = (type, name, summarise) => ({
  name: `${type.name}.summary.${name}`,
  async next({ loadRecords }) {
    const records = await loadRecords();
    return records.length > 0 ? summarise(records) : undefined;
  },
});

const digestRule = (name, digest) => ({
  name,
  next({ last, bucket, changes }) {
    const byId = { ...last };
    for (const change of changes) {
      const value = change.bucket === bucket ? digest(change.after) : undefined;
      if (value === undefined) delete byId[change.id];
      else byId[change.id] = value;
    }
    return Object.keys(byId).length > 0 ? byId : undefined;
  },
});

const mediaRule = (type) =>
  digestRule(`${type.name}.media`, (record) => {
    const ids = type.mediaIds(record).filter(Boolean);
    return ids.length > 0 ? ids : undefined;
  });

export const summaryRulesOf = (type) =>
  [
    countRule(type),
    ...Object.entries(type.summaries).map(([name, summarise]) => summaryRule(type, name, summarise)),
    ...Object.entries(type.digests).map(([name, digest]) => digestRule(`${type.name}.digest.${name}`, digest)),
    ...(type.mediaIds ? [mediaRule(type)] : []),
  ].map((rule) => ({ ...rule, type: type.name }));
