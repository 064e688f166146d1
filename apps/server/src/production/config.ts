import { BlockList, isIPv6 } from 'node:net';
import { SECOND_MS } from '@hereabouts/contracts';
import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { modelSettingsSchema } from '../ai/model/settings';
import { turnSettingsSchema } from '../calls/ice';
import { legalSettingsSchema } from '../legal/legalSettings';
import { storeSettingsSchema } from '../photos/stores/openStore';
import { linkSettingsSchema } from '../pulses/invitations/linkSettings';
import { OperatorProblem } from './entry';

type Environment = Record<string, string | undefined>;

const port = z.coerce.number().int().min(0).max(65_535);
const count = z.coerce.number().int().positive();
const list = z.string().transform(text => text.split(/[\s,]+/).filter(Boolean));

const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'expected addresses or networks, such as 127.0.0.1,10.0.0.0/8',
});

function toBlockList(networks: string[]): BlockList {
  const blockList = new BlockList();
  for (const [address = '', prefix] of networks.map(text => text.split('/'))) {
    const family = isIPv6(address) ? 'ipv6' : 'ipv4';
    if (prefix) blockList.addSubnet(address, Number(prefix), family);
    else blockList.addAddress(address, family);
  }
  return blockList;
}

const databaseSchema = z.object({
  DATABASE_URL: z
    .string()
    .refine(
      url => URL.canParse(url) && /^mysql:\/\/[^/]+\/[^/?]/.test(url),
      'expected mysql://USER:PASSWORD@HOST:PORT/DATABASE'
    ),
});

const configSchema = databaseSchema.extend({
  SECRET: z.string().min(32, 'expected 32 characters or more, as from: openssl rand -hex 32'),
  OPERATOR_CONTACT: z.string(),
  FILTERED_WORDS: z
    .string()
    .transform(text => text.split(','))
    .optional(),

  KANNEL_URL: z
    .url({ protocol: /^https?$/, error: 'expected http://HOST:13013/cgi-bin/sendsms' })
    .regex(/^[^@]*$/, 'put the login in KANNEL_USERNAME and KANNEL_PASSWORD'),
  KANNEL_USERNAME: z.string(),
  KANNEL_PASSWORD: z.string(),
  SMS_FROM: z.string().default('Hereabouts'),
  SMS_TIMEOUT_MS: count.default(8 * SECOND_MS),
  SMS_PER_DAY: count.optional(),
  SMS_COUNTRIES: list
    .pipe(
      z.array(z.string().toUpperCase().refine(isSupportedCountry, 'expected codes such as GB,IE'))
    )
    .optional(),

  ...storeSettingsSchema.shape,
  ...turnSettingsSchema.shape,
  ...linkSettingsSchema.shape,
  ...legalSettingsSchema.shape,

  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  TRUSTED_PROXIES: list.pipe(z.array(network)).transform(toBlockList).optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'expected redis://HOST:PORT' }).optional(),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});
export type Config = z.infer<typeof configSchema>;

/** Names every setting that is missing or wrong, and never its value. A blank counts as unset. */
function parse<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, text]) => text?.trim()));
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  const lines = error.issues.map(({ path: [key], message }) => {
    const name = String(key);
    return `  ${name}: ${name in given ? message : 'not set'}`;
  });
  throw new OperatorProblem(
    ['These settings need attention (see docs/operating.md):', ...new Set(lines)].join('\n')
  );
}

export function readConfig(environment: Environment): Config {
  const model = environment.AI_BASE_URL ? modelSettingsSchema.shape : {};
  return parse(configSchema.extend(model), environment);
}

export function readDatabaseUrl(environment: Environment): string {
  return parse(databaseSchema, environment).DATABASE_URL;
}
