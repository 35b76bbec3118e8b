/**
 * Every screen, with its params. A feature adds its own beside its description:
 *
 *     declare module '../../navigation/screens' {
 *       interface Screens { Plan: { id: string } }
 *     }
 */
export interface Screens {
  Home: undefined;
}

export type ScreenName = keyof Screens;

/** A screen's name and params: `['Plan', { id }]`. */
export type Destination = {
  [Name in ScreenName]: undefined extends Screens[Name]
    ? [name: Name, params?: Screens[Name]]
    : [name: Name, params: Screens[Name]];
}[ScreenName];

export interface ScreenProps<Name extends ScreenName> {
  route: { params: Screens[Name] };
}
