const query = new URLSearchParams(window.location.search);

/** What the address asks for, such as `?sample=week&premium=1&fontScale=2`. */
export const options = {
  sample: query.get('sample'),
  only: query.get('only')?.split(','),
  seed: Number(query.get('seed') ?? 1),
  premium: query.get('premium') === '1',
  fontScale: Number(query.get('fontScale') ?? 1),
};
