import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { createApp } from '../app.ts';
import { openDatabase } from '../platform/database/open-database.ts';
import { createLog } from '../platform/log.ts';
import { readSettings } from '../platform/settings.ts';
import { StartupError } from '../platform/startup-error.ts';
import { welcomeAdministrators } from './sandbox-administrators.ts';
import { welcomeText } from './welcome-text.ts';

export interface ServeOptions {
  port: number;
  host: string;
  dataDir: string;
}

export async function serve({ port, host, dataDir }: ServeOptions, publicDir: string): Promise<void> {
  const settings = readSettings(process.env, dataDir);
  const log = createLog(settings.logLevel);
  const database = await openDatabase(settings, log);
  const app = await createApp({
    settings,
    log,
    database,
    publicDir: existsSync(publicDir) ? publicDir : undefined,
  });

  await app.server.listen({ port, host }).catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${error.message}). Try another --port or --host.`,
    );
  });
  const consoleText = settings.mode === 'sandbox' ? await welcomeAdministrators(app.context) : '';
  app.context.dueWork.start();

  const listening = app.server.server.address() as AddressInfo;
  // Passkeys work on localhost but not on a bare IP address.
  const shownHost = ['127.0.0.1', '0.0.0.0'].includes(host) ? 'localhost' : host;
  console.log(
    welcomeText(settings, settings.publicUrl ?? `http://${shownHost}:${listening.port}`) + consoleText,
  );

  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  await app.stop();
  await database.close();
}
