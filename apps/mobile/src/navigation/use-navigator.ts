import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  findFocusedRoute,
  getStateFromPath,
} from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { Features, screensOf } from './contributions';
import { TABS, linkingFor } from './linking';
import type { Destination } from './screens';

export interface Navigator {
  /** Opens any feature's screen by name. Opening a tab closes the screens above the tabs. */
  open: (...to: Destination) => void;
  /** Opens a screen in place of this one, so that Back does not return to a finished form. */
  replace: (...to: Destination) => void;
  /** Returns to an earlier screen, or opens it in place of this one. */
  backTo: (...to: Destination) => void;
  /** Closes this screen, without asking about unsaved input. */
  close: () => void;
  /** Opens a path such as `/transactions/<id>`. Answers false if no screen has it. */
  openLink: (link: string) => boolean;
}

/** Works in screens, sheets and `background` slots alike. */
export function useNavigator(): Navigator {
  const container = useContext(NavigationContainerRefContext);
  const features = useContext(Features);
  return useMemo(() => {
    if (!container) throw new Error('useNavigator needs a navigator above it');
    const screens = screensOf(features, 'main');
    const isTab = (name: string | undefined): boolean =>
      screens.some((screen) => screen.name === name && screen.tab);
    const open = (name: string, params?: object): void =>
      container.dispatch(
        isTab(name)
          ? CommonActions.navigate(TABS, { screen: name, params }, { pop: true })
          : CommonActions.navigate(name, params),
      );

    return {
      open,
      replace: (name: string, params?: object) => {
        if (isTab(name) || isTab(container.getCurrentRoute()?.name)) open(name, params);
        else container.dispatch(StackActions.replace(name, params));
      },
      backTo: (name: string, params?: object) =>
        isTab(name) ? open(name, params) : container.dispatch(StackActions.popTo(name, params)),
      close: () => {
        const previous = container.getRootState()?.routes.at(-2);
        if (previous) container.dispatch(StackActions.popTo(previous.name, undefined, { merge: true }));
      },
      openLink: (link) => {
        const state = getStateFromPath(link, linkingFor(screens).config);
        const route = state && findFocusedRoute(state);
        if (route) open(route.name, route.params);
        return route !== undefined;
      },
    };
  }, [container, features]);
}
