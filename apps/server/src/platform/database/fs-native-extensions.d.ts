declare module 'fs-native-extensions' {
  /** Takes an exclusive advisory lock on an open file; false if another descriptor holds it. */
  export function tryLock(descriptor: number): boolean;
}
