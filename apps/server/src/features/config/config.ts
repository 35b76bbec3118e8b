import type { Feature } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';

export const config: Feature = {
  routes: [
    route('GET /v1/config', (context) => ({
      ...context.config.current(),
      mode: context.settings.mode,
      wholeNairaOnly: context.providers.payments.wholeNairaOnly,
    })),
  ],
};
