/** Takes jobs from one of the workshop's queues, one at a time, until it is told that there will be no more. */
export async function serveJobs(ports, perform) {
  for (let job = await ports.takeJob(); job; job = await ports.takeJob()) {
    const outcome = await perform(job.name, job.details).then(
      (result) => ({ result }),
      ({ name, message }) => ({ error: { name, message } }),
    );
    await ports.finishJob(job.id, outcome);
  }
}
