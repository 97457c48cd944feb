import { pinoHttp } from 'pino-http';

/** What is safe to log of an error. Its message is not: SQL and SMTP errors quote what they were given. */
export const describeFailure = (error) => ({
  name: error.name,
  code: error.parent?.code ?? error.code,
  frames: error.stack?.match(/(?<=^ {4}at ).*/gm),
});

/** One line for a request, with its route's pattern in place of its URL, and no header or address. */
export const logRequests = (logger) =>
  pinoHttp({
    logger,
    serializers: {
      req: ({ method }) => ({ method }),
      res: ({ raw: { statusCode, locals, req } }) => ({
        status: statusCode,
        route: req.route && routeOf(req),
        refusal: locals.refusal,
      }),
      err: () => undefined,
    },
  });

// Express has forgotten the router's own path by the time that a failure is answered.
function routeOf({ originalUrl, route: { path } }) {
  const [router] = /^\/[a-z]*/i.exec(originalUrl) ?? [''];
  return path === router || path === '/' ? router : router + path;
}
