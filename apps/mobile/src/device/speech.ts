import { speak } from 'expo-speech';

/** Waits its turn behind whatever is being said. */
export function say(text: string): void {
  speak(text);
}
