import { emailSchema } from '@atiya/core/schemas/fields';
import * as z from 'zod';

const requiredTextSchema = z.string('is required').trim().min(1);

const commaSeparatedSchema = z
  .string()
  .default('')
  .transform((text) =>
    text
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

export const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  MEDIA_DIRECTORY: requiredTextSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email('must be an email address'),
  SOCIETY_NAME: requiredTextSchema,
  SOCIETY_CONTACT_EMAIL: z.email('must be an email address').pipe(emailSchema),
  HOST: requiredTextSchema.default('127.0.0.1'),
  PORT: z.coerce.number('must be an integer in [0, 65535]').int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: commaSeparatedSchema.pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'must list IP addresses or CIDR ranges',
      ),
    ),
  ),
  REQUESTS_PER_MINUTE_PER_IP: z.coerce
    .number('must be a positive integer')
    .int()
    .min(1)
    .default(30_000),
});

/** Parses `environment`, or throws one error that names each invalid variable but not its value. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}
