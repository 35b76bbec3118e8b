export const NETWORKS = ['mtn', 'airtel', 'glo', '9mobile'] as const;
export type Network = (typeof NETWORKS)[number];

export const NETWORK_NAMES: Record<Network, string> = {
  mtn: 'MTN',
  airtel: 'Airtel',
  glo: 'Glo',
  '9mobile': '9mobile',
};

const PREFIXES: Record<Network, RegExp> = {
  mtn: /^\+234(702[56]|70[3467]|80[36]|81[0346]|90[36]|91[36])/,
  airtel: /^\+234(70[18]|80[28]|812|90[1247]|91[12])/,
  glo: /^\+234(705|80[57]|81[15]|905|915)/,
  '9mobile': /^\+234(809|81[78]|90[89])/,
};

/** The network that first issued a `+234…` number. Numbers are portable, so it is only a suggestion. */
export function guessNetwork(phone: string): Network | undefined {
  return NETWORKS.find((network) => PREFIXES[network].test(phone));
}
