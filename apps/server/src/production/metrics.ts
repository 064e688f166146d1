import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SECOND_MS } from '@hereabouts/contracts';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { collectDefaultMetrics, Counter, Gauge, Histogram, register } from 'prom-client';
import { oldestOpenReportAgeMs } from '../moderation/cases/queue';
import type { Platform } from '../service/platform';

/** Serves Prometheus on a port of its own, for as long as the process lives. Resolves to it. */
export async function serveMetrics(
  { http, sockets, bus, db, clock }: Platform,
  port: number,
  hostname: string
): Promise<number> {
  collectDefaultMetrics();
  const requests = new Histogram({
    name: 'hereabouts_http_request_duration_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['route', 'status'],
  });
  http.served.add(({ ms, ...labels }) => requests.observe(labels, ms / SECOND_MS));
  const gaps = new Counter({
    name: 'hereabouts_resyncs_total',
    help: 'Times that events may have been lost, so that every device was told to catch up',
  });
  bus.onGap(() => gaps.inc());
  const open = new Gauge({ name: 'hereabouts_open_sockets', help: 'Devices connected' });
  const waiting = new Gauge({
    name: 'hereabouts_oldest_open_report_age_seconds',
    help: 'How long the oldest open report has waited for a moderator',
  });

  const { fetch } = new Hono().get('/metrics', async context => {
    open.set(sockets.connections.length);
    // The other metrics matter most when MySQL is down.
    const waitedMs = await oldestOpenReportAgeMs(db.manager, clock.now()).catch(() => NaN);
    waiting.set(waitedMs / SECOND_MS);
    return context.body(await register.metrics(), 200, { 'content-type': register.contentType });
  });
  const server = serve({ fetch, port, hostname }).unref();
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}
