import type { Config } from '@naira/rules';
import type { SettingsReader } from './settings-reader.ts';

export type Levy = keyof Config['levies'];
export type LevyChoices = Partial<Record<Levy, boolean>>;

export const LEVY_VARIABLES: Record<Levy, string> = {
  stampDuty: 'STAMP_DUTY',
  withholdingTax: 'WITHHOLDING_TAX',
  newDeviceLimit: 'NEW_DEVICE_LIMIT',
};
export const LEVIES = Object.keys(LEVY_VARIABLES) as Levy[];

export function readLevyChoices(read: SettingsReader, isRequired: boolean): LevyChoices {
  const choices: LevyChoices = {};
  for (const levy of LEVIES) {
    if (isRequired) read.required(LEVY_VARIABLES[levy], 'on or off');
    const isOn = read.onOrOff(LEVY_VARIABLES[levy]);
    if (isOn !== undefined) choices[levy] = isOn;
  }
  return choices;
}
