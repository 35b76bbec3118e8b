import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance, FastifyListenOptions } from 'fastify';
import { createApp } from '../app.ts';
import { DEMO_TEXT, makeDemo } from '../demo/demo.ts';
import { openDatabase } from '../platform/database/open-database.ts';
import { createLog } from '../platform/log.ts';
import { readSettings } from '../platform/settings.ts';
import { StartupError } from '../platform/startup-error.ts';
import { welcomeAdministrators } from './sandbox-administrators.ts';
import { welcomeText } from './welcome-text.ts';

export interface ServeOptions {
  port: number;
  host: string;
  metricsPort?: number;
  metricsHost: string;
  dataDir: string;
  demo?: boolean;
}

export async function serve(options: ServeOptions, publicDir: string): Promise<void> {
  const { port, host, metricsPort, metricsHost, dataDir, demo } = options;
  const settings = readSettings(process.env, dataDir);
  const log = createLog(settings.logLevel);
  const database = await openDatabase(settings, log);
  if (demo) await makeDemo({ settings, log, database }, () => console.log('Making the demo…'));
  const app = await createApp({
    settings,
    log,
    database,
    publicDir: existsSync(publicDir) ? publicDir : undefined,
  });

  const metrics =
    metricsPort === undefined ? undefined : (await import('./metrics.ts')).createMetricsServer(app);
  if (metrics) await listen(metrics, { port: metricsPort, host: metricsHost }, '--metrics-');
  await listen(app.server, { port, host }, '--');
  const consoleText = settings.mode === 'sandbox' ? await welcomeAdministrators(app.context) : '';
  app.context.dueWork.start();

  const listening = app.server.server.address() as AddressInfo;
  // Passkeys work on localhost but not on a bare IP address.
  const shownHost = ['127.0.0.1', '0.0.0.0'].includes(host) ? 'localhost' : host;
  const scheme = settings.transport.tls ? 'https' : 'http';
  const toldToStop = new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  const url = settings.publicUrl ?? `${scheme}://${shownHost}:${listening.port}`;
  console.log(welcomeText(settings, url, demo ? DEMO_TEXT : undefined) + consoleText);

  await toldToStop;
  log.info('Stopping once the work in hand is done');
  await app.stop();
  await metrics?.close();
  await database.close();
}

async function listen(
  server: FastifyInstance,
  address: FastifyListenOptions,
  optionPrefix: string,
): Promise<void> {
  await server.listen(address).catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on ${address.host}:${address.port} (${error.message}). Try another ${optionPrefix}port or ${optionPrefix}host.`,
    );
  });
}
