import { type DestinationStream, type Logger, pino } from 'pino';

type ErrorWithCodes = Error & { code?: string; constraint?: string; responseCode?: number };

/** Omits `message` and `detail`: PostgreSQL and SMTP errors quote row values and addresses. */
function serializeError(error: ErrorWithCodes): object {
  return {
    type: error.constructor.name,
    code: error.code,
    constraint: error.constraint,
    responseCode: error.responseCode,
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
  };
}

export function createLogger(destination: DestinationStream): Logger {
  return pino(
    {
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      // Fastify's default `req` serializer records the query string and the IP address.
      serializers: { err: serializeError, req: ({ method }: { method: string }) => ({ method }) },
    },
    destination,
  );
}
