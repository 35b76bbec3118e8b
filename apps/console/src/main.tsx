import '@fontsource/inter/400.css';
import '@fontsource/inter/600.css';
import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './ui/theme.css';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router';
import { queryClient } from './api/client.ts';
import { FeaturesContext } from './feature.ts';
import { FEATURES } from './features.ts';
import { createRouter } from './shell/router.tsx';
import { paletteVariables, theme } from './ui/theme.ts';

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <MantineProvider theme={theme} cssVariablesResolver={paletteVariables} defaultColorScheme="auto">
      <Notifications position="bottom-right" />
      <QueryClientProvider client={queryClient}>
        <FeaturesContext value={FEATURES}>
          <RouterProvider router={createRouter(FEATURES)} />
        </FeaturesContext>
      </QueryClientProvider>
    </MantineProvider>
  </StrictMode>,
);
