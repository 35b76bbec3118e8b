import { type ComponentType, type ReactNode, createContext, useContext } from 'react';
import { useApi } from '../api';
import type { Feature, ScreenSpec, Shortcuts, Slots, Stage } from './feature';
import type { ScreenName } from './screens';

export const Features = createContext<readonly Feature[]>([]);

export type NamedScreen = Omit<ScreenSpec<ScreenName>, 'component'> & {
  name: string;
  component: ComponentType;
};

export function screensOf(features: readonly Feature[], stage: Stage): NamedScreen[] {
  return features
    .flatMap((feature) => Object.entries(feature.screens ?? {}))
    .map(([name, spec]) => ({ ...spec, name }) as NamedScreen)
    .filter((screen) => (screen.stages ?? ['main']).includes(stage));
}

export function useShortcuts<Place extends keyof Shortcuts>(place: Place): Shortcuts[Place][] {
  return useContext(Features)
    .flatMap((feature): Shortcuts[Place][] => feature.shortcuts?.[place] ?? [])
    .sort((one, other) => one.order - other.order);
}

/** Answers how many things wait under a badge's name. */
export function useBadgeCount(): (name: string | undefined) => number {
  const badges = useApi('GET /v1/home').data?.badges;
  return (name) => badges?.find((badge) => badge.name === name)?.count ?? 0;
}

/** Draws whatever features have contributed to a slot. */
export function Slot<Name extends keyof Slots>({
  name,
  props,
}: {
  name: Name;
  props: Slots[Name];
}): ReactNode {
  return useContext(Features)
    .flatMap((feature): ComponentType<Slots[Name]>[] => feature.slots?.[name] ?? [])
    .map((Contribution, index) => <Contribution key={index} {...props} />);
}
