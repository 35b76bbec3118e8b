/** Longer than a customer's, since it guards everyone's money. */
export const SHORTEST_STAFF_PASSWORD = 12;
