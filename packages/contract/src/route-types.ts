import type { Static, TSchema } from 'typebox';
import type { ROUTES } from './route-table.ts';

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<Name extends RouteName> = Record<ParamNames<Name>, string>;

export type QueryOf<Name extends RouteName> = Routes[Name] extends { query: infer Schema extends TSchema }
  ? Static<Schema>
  : undefined;

export type BodyOf<Name extends RouteName> = Routes[Name] extends { body: infer Schema extends TSchema }
  ? Static<Schema>
  : undefined;

/** The JSON that a route answers, or `File` for one that answers with a file. */
export type ResponseOf<Name extends RouteName, File = Blob> = Routes[Name]['response'] extends {
  files: string[];
}
  ? File
  : Static<Routes[Name]['response']>;

/** Routes whose body has a reference and a PIN. */
export type PaymentRouteName = {
  [Name in RouteName]: BodyOf<Name> extends { reference: string; pin: string } ? Name : never;
}[RouteName];
