import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/screens/shell/app-providers';

import { createTestServices } from '../support/services';

/** Renders the real routes at `path`, with fake services whose database holds `fonts`. */
export async function renderApp({ fonts = [], path = '/' } = {}) {
  // sql.js loads with real timers, and renderRouter switches to fake ones.
  jest.useRealTimers();
  const { services, controls } = await createTestServices(fonts);
  await renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  return { services, controls };
}

/** Renders a page of `font`'s project; the default is the glyph grid. */
export function renderProject(font, page = '') {
  return renderApp({ fonts: [font], path: `/project/${font.id}/${page}` });
}
