import { Refusal } from '../refusals.js';
import { describeFailure } from './logging.js';

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 413)
    return new Refusal('tooLarge', { message: `The body may be at most ${error.limit} bytes.` });
  return error.status >= 400 && error.status < 500 ? new Refusal('badRequest') : null;
}

export function answerFailure(error, request, response, next) {
  const refusal = asRefusal(error);
  const fault = refusal ? refusal.cause : error;
  if (fault) request.log.error({ failure: describeFailure(fault) }, 'request failed');
  if (response.headersSent) return next(error);

  const { status, code, message } = refusal ?? { status: 500, code: 'serverFault', message: 'Something went wrong.' };
  response.locals.refusal = code;
  return response.status(status).json({ error: { code, message } });
}
