import os from 'node:os';
import { expo, stopWithNpm } from './lib/commands.mjs';
import { buildIfStale } from './lib/freshness.mjs';
import { installIfNeeded } from './lib/install.mjs';
import { serve } from './lib/serve.mjs';

// Home and office routers hand out the first range. The later ones are more often a VPN's or a container's.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(?:1[6-9]|2\d|3[01])\./];

function localNetworkAddress() {
  const addresses = Object.values(os.networkInterfaces()).flatMap((list) => (list ?? []).map(({ address }) => address));
  return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0];
}

const chosenHost = process.env.HOST;
const host = chosenHost && chosenHost !== '0.0.0.0' ? chosenHost : localNetworkAddress();
if (!host) {
  console.error(
    "This computer is on no local network. Join the phone's Wi-Fi, or set HOST to an address that the phone can reach.",
  );
  process.exit(1);
}
const port = process.env.PORT || '4000';
const args = process.argv.slice(2);

stopWithNpm();
await installIfNeeded();
await buildIfStale();
Object.assign(process.env, { HOST: chosenHost || host, PORT: port });
await serve(args.filter((arg) => arg === '--demo'));
await expo(['start', ...args.filter((arg) => arg !== '--demo')], {
  env: { EXPO_PUBLIC_SERVER_URL: `http://${host}:${port}`, REACT_NATIVE_PACKAGER_HOSTNAME: host },
});
process.exit();
