import { readFileSync } from 'node:fs';
import { BlockList, isIP } from 'node:net';
import { createSecureContext } from 'node:tls';
import type { SettingsReader } from './settings-reader.ts';

export interface TransportSettings {
  /** Set when this node serves TLS itself. */
  tls: { cert: Buffer; key: Buffer } | undefined;
  /** Set when proxies are declared. Only they are believed about a client's address. */
  isProxy: ((address: string) => boolean) | undefined;
}

export function readTransportSettings(read: SettingsReader): TransportSettings {
  return { tls: readTls(read), isProxy: readProxies(read) };
}

function readTls(read: SettingsReader): TransportSettings['tls'] {
  if (!read.optional('TLS_CERT_FILE') && !read.optional('TLS_KEY_FILE')) return undefined;
  const certPath = read.required('TLS_CERT_FILE', 'the PEM file of the certificate and its chain');
  const keyPath = read.required('TLS_KEY_FILE', "the PEM file of the certificate's private key");
  if (!certPath || !keyPath) return undefined;
  try {
    const tls = { cert: readFileSync(certPath), key: readFileSync(keyPath) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    read.problem(`TLS_CERT_FILE and TLS_KEY_FILE cannot be used: ${(error as Error).message}.`);
    return undefined;
  }
}

function readProxies(read: SettingsReader): TransportSettings['isProxy'] {
  const entries = read.list('TRUSTED_PROXIES');
  if (entries.length === 0) return undefined;

  const proxies = new BlockList();
  for (const entry of entries) {
    const [address = '', prefix] = entry.split('/');
    const fullBits = isIP(address) === 6 ? 128 : 32;
    const bits = Number(prefix ?? fullBits);
    // A range of no bits would let any client claim any address.
    if (isIP(address) && Number.isInteger(bits) && bits > 0 && bits <= fullBits)
      proxies.addSubnet(address, bits, familyOf(address));
    else read.problem(`TRUSTED_PROXIES must list addresses or ranges such as 10.0.0.0/24, not "${entry}".`);
  }
  return (address) => proxies.check(address, familyOf(address));
}

function familyOf(address: string): 'ipv4' | 'ipv6' {
  return address.includes(':') ? 'ipv6' : 'ipv4';
}
