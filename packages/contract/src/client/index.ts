// What the apps import at run time. It takes only types from the schemas, so they stay out of the bundles.
export { topicOf } from '../live-events.ts';
export { LARGEST_PAGE } from '../page-size.ts';
export { Refusal } from '../refusal.ts';
export { STAFF_ROLES, hasRole } from '../route-spec.ts';
export * from './client.ts';
export * from './live-connection.ts';
export * from './request.ts';
