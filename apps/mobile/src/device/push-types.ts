/** `unavailable` covers a refusal that only the phone's settings can undo, and the browser. */
export type PushPermission = 'granted' | 'not asked' | 'unavailable';
