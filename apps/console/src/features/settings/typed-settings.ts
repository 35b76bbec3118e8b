import {
  type Config,
  type Kobo,
  SETTING_PATHS,
  type SettingPath,
  configProblems,
  formatNairaShort,
  isSwitch,
  koboFromDecimal,
  parseNaira,
  plainText,
  readSetting,
  showSetting,
  withSetting,
} from '@naira/rules';
import { AMOUNT_HINT } from '../../ui/amount-field.tsx';

export type TypedBand = Record<'upTo' | 'fee', string>;
export type Typed = string | boolean | TypedBand[];
export type TypedSettings = Partial<Record<SettingPath, Typed>>;

export const EDITABLE_PATHS = SETTING_PATHS.filter((path) => !isSwitch(path));

const bareAmount = (amount: Kobo): string => formatNairaShort(amount).slice(1);

/** A setting as its field first shows it. */
export function asTyped(config: Config, path: SettingPath): Typed {
  const value = readSetting(config, path);
  if (typeof value === 'boolean') return value;
  if (path !== 'transfers.feeBands') return showSetting(config, path).replace(/[₦%]/, '');
  return config.transfers.feeBands.map(({ upToKobo, feeKobo }) => ({
    upTo: bareAmount(upToKobo),
    fee: bareAmount(feeKobo),
  }));
}

/** The config with what was typed, and what is wrong with it by setting. */
export function readTyped(
  base: Config,
  edits: TypedSettings,
): { config: Config; errors: Partial<Record<SettingPath, string>> } {
  let config = base;
  const unread: Partial<Record<SettingPath, string>> = {};
  for (const [path, typed] of Object.entries(edits) as [SettingPath, Typed][]) {
    const { value, hint } = parse(path, typed);
    if (value === undefined) unread[path] = hint;
    else config = withSetting(config, path, value);
  }
  const contradictions = Object.fromEntries(
    configProblems(config).map(({ path, message }) => [path, message]),
  );
  return { config, errors: { ...contradictions, ...unread } };
}

function parse(path: SettingPath, typed: Typed): { value: unknown; hint?: string } {
  if (typeof typed === 'boolean') return { value: typed };
  if (Array.isArray(typed)) {
    const bands = typed.map(({ upTo, fee }) => ({ upToKobo: parseNaira(upTo), feeKobo: parseNaira(fee) }));
    return { value: bands.flatMap(Object.values).includes(undefined) ? undefined : bands, hint: AMOUNT_HINT };
  }
  if (path.endsWith('Kobo')) return { value: parseNaira(typed), hint: AMOUNT_HINT };

  const text = plainText(typed).replace(/ ?%$/, '');
  // Basis points are to a per cent as kobo are to a naira.
  if (path.endsWith('Bps'))
    return { value: koboFromDecimal(text), hint: 'Enter a percentage, such as 4 or 4.25.' };
  return { value: /^\d+$/.test(text) ? Number(text) : undefined, hint: 'Enter a whole number.' };
}
