import Fastify from 'fastify';
import * as z from 'zod';
import {defineSettings} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {port} from '../../services/settings.ts';

const metricsSettings = defineSettings(
  z.object({METRICS_PORT: port.optional(), METRICS_HOST: z.string().default('127.0.0.1')}),
);

/** Prometheus metrics, on a port of their own so that the public one never shows them. */
export const feature: Feature = {
  settings: [metricsSettings],

  async start(deps, http) {
    const {METRICS_PORT, METRICS_HOST} = deps.use(metricsSettings);
    if (METRICS_PORT === undefined) return;
    const {createMetrics} = await import('./registry.ts');
    const {registry, latency} = createMetrics(deps);

    http.addHook('onResponse', (request, reply, done) => {
      const route = request.routeOptions.url ?? 'other';
      latency.observe(
        {method: request.method, route, status: reply.statusCode},
        reply.elapsedTime / 1000,
      );
      done();
    });

    const exporter = Fastify();
    exporter.get('/metrics', async (_, reply) =>
      reply.type(registry.contentType).send(await registry.metrics()),
    );
    http.addHook('onClose', () => exporter.close());
    await exporter.listen({host: METRICS_HOST, port: METRICS_PORT});
  },
};
