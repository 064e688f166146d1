import { once } from 'node:events';
import { destination } from 'pino';
import { modelProviderFromEnv } from './ai/model/modelProvider';
import { createApp } from './app';
import { kannelSender } from './auth/kannelSender';
import { coturnPolicy } from './calls/ice';
import { LocalBus } from './bus/bus';
import { openStore } from './photos/stores/openStore';
import { systemClock } from './platform/clock';
import { createLogger } from './platform/log';
import { scaledRateLimits } from './platform/rateLimits';
import { RedisBus } from './bus/redisBus';
import { readConfig } from './production/config';
import { blaming, runEntry } from './production/entry';
import { serveMetrics } from './production/metrics';
import { openMigratedDatabase } from './production/openDatabase';

/** Lines beyond this are dropped while the log's reader lags, rather than holding requests up. */
const LOG_BUFFER_BYTES = 16 * 1024 * 1024;
/** Each write wakes another thread, so a busy server's lines share them. */
const LOG_GATHERING = { minLength: 8192, periodicFlush: 100 };

await runEntry(async () => {
  const config = readConfig(process.env);
  const output = destination({ ...LOG_GATHERING, sync: false, maxLength: LOG_BUFFER_BYTES });
  const log = createLogger(config.LOG_LEVEL, output);
  // Node's own report would print a failed query with its values.
  process.on('uncaughtException', error => {
    log.fatal({ err: error }, 'crashed');
    process.exit(1);
  });

  if (!config.OPERATOR_NAME) log.warn('OPERATOR_NAME is not set, so the legal pages name nobody');

  const db = await openMigratedDatabase(config.DATABASE_URL);
  const files = await blaming(
    config.PHOTOS_S3_URL ? 'PHOTOS_S3_URL' : 'PHOTOS_DIR',
    openStore(config)
  );
  const channel = new URL(config.DATABASE_URL).pathname.slice(1);
  const redisBus = config.REDIS_URL
    ? await blaming('REDIS_URL', RedisBus.connect({ url: config.REDIS_URL, channel }, log))
    : undefined;

  const app = createApp({
    db,
    log,
    files,
    clock: systemClock,
    bus: redisBus ?? new LocalBus(),
    ai: modelProviderFromEnv(process.env),
    ice: coturnPolicy(config),
    links: config,
    legal: config,
    sms: kannelSender(
      {
        url: config.KANNEL_URL,
        username: config.KANNEL_USERNAME,
        password: config.KANNEL_PASSWORD,
        from: config.SMS_FROM,
        timeoutMs: config.SMS_TIMEOUT_MS,
      },
      log
    ),
    smsPerDay: config.SMS_PER_DAY,
    smsCountries: config.SMS_COUNTRIES,
    secret: config.SECRET,
    operatorContact: config.OPERATOR_CONTACT,
    trustedProxies: config.TRUSTED_PROXIES,
    filteredWords: config.FILTERED_WORDS,
    rateLimits: scaledRateLimits(config.RATE_LIMIT_SCALE),
  });

  const { METRICS_PORT, METRICS_HOST } = config;
  const metricsPort =
    METRICS_PORT === undefined
      ? undefined
      : await blaming('METRICS_PORT', serveMetrics(app.platform, METRICS_PORT, METRICS_HOST));
  const interrupted = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const port = await blaming('HOST and PORT', app.listen(config.PORT, config.HOST));
  log.info({ port, metricsPort }, 'listening');

  await interrupted;
  await app.close();
  redisBus?.close();
  await db.close();
  log.info('stopped');
});
