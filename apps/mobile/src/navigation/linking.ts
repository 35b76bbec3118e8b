import {
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
  findFocusedRoute,
  getPathFromState,
} from '@react-navigation/native';
import type { NamedScreen } from './contributions';

export const TABS = 'Tabs';

type RootParams = Record<typeof TABS, NavigatorScreenParams<ParamListBase>>;

/** Links open the screens that declare a `path`, always with the tabs beneath them. */
export function linkingFor(screens: readonly NamedScreen[]): LinkingOptions<RootParams> {
  const linked = screens.filter((screen) => screen.path !== undefined);
  const pathsOf = (areTabs: boolean): Record<string, string> =>
    Object.fromEntries(
      linked.filter(({ tab }) => Boolean(tab) === areTabs).map(({ name, path = '' }) => [name, path]),
    );
  return {
    prefixes: ['nairawallet://'],
    config: { initialRouteName: TABS, screens: { [TABS]: { screens: pathsOf(true) }, ...pathsOf(false) } },
    // Other screens stay out of the browser's address, and so do their params.
    getPathFromState: (state, config) => {
      const name = findFocusedRoute(state)?.name;
      return linked.some((screen) => screen.name === name) ? getPathFromState(state, config) : '/';
    },
  };
}
