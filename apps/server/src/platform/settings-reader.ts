import { StartupError } from './startup-error.ts';

export type Environment = Record<string, string | undefined>;

/** Reads settings without stopping at the first fault, so that the operator hears of them all at once. */
export interface SettingsReader {
  /** Trimmed. An empty value counts as unset. */
  optional(name: string): string | undefined;
  /** Records a problem, and answers '', if it is unset. `purpose` completes "Set it to …". */
  required(name: string, purpose: string): string;
  list(name: string): string[];
  /** Undefined if it is unset. */
  onOrOff(name: string): boolean | undefined;
  /** A problem never quotes the value, which may be a secret. */
  problem(text: string): void;
  /** Throws one StartupError that lists every problem recorded. */
  finish(): void;
}

export function settingsReader(env: Environment): SettingsReader {
  const problems: string[] = [];
  const optional = (name: string): string | undefined => env[name]?.trim() || undefined;
  return {
    optional,
    required(name, purpose) {
      const value = optional(name);
      if (!value) problems.push(`${name} is not set. Set it to ${purpose}.`);
      return value ?? '';
    },
    list: (name) => (optional(name) ?? '').split(',').flatMap((item) => item.trim() || []),
    onOrOff(name) {
      const value = optional(name)?.toLowerCase();
      if (value === 'on' || value === 'off') return value === 'on';
      if (value) problems.push(`${name} must be on or off.`);
      return undefined;
    },
    problem: (text) => void problems.push(text),
    finish() {
      if (problems.length > 0)
        throw new StartupError(['The server cannot start:', ...problems].join('\n  - '));
    },
  };
}
