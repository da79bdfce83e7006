import { isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';

/** In the order in which a Wi-Fi network is likely to use them; containers and VPNs prefer the later ones. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

const TRIAL_DATA = 'data/phone-trial';

function wifiAddress(interfaces) {
  const addresses = Object.values(interfaces).flatMap((each) => each.map(({ address }) => address));
  return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0];
}

/** What the server and Expo must agree on. It never picks a public address by itself. */
export function phoneSettings({ HOST, PORT = '3000', EXPO_PORT = '8081' }, interfaces = networkInterfaces()) {
  const host = HOST || wifiAddress(interfaces);
  if (!host || !isIPv4(host) || host === '0.0.0.0') {
    return { problem: "Set HOST to this computer's IPv4 address on the phone's Wi-Fi, such as 192.168.1.20." };
  }
  const server = `http://${host}:${PORT}`;
  const redirect = `exp://${host}:${EXPO_PORT}/--/callback`;
  return {
    env: {
      HOST: host,
      PORT,
      // Anyone on the Wi-Fi can sign up and listen in, so the real database stays out of it.
      DATA_DIR: TRIAL_DATA,
      DATABASE_URL: '',
      PUBLIC_URL: '',
      TRUST_PROXY: '',
      SIGN_UP: 'open',
      SELF_SERVICE: 'on',
      EXPO_REDIRECT_URI: redirect,
      EXPO_PUBLIC_SERVER_URL: server,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    expoArguments: ['start', '--go', '--port', EXPO_PORT, ...(host === '127.0.0.1' ? ['--localhost'] : [])],
    notice: [
      `The server listens at ${server}, over plain http, to everyone on that network. Use one that you trust.`,
      `It keeps a trial database of its own in ${TRIAL_DATA}. Your real accounts and plans are not in it.`,
      `For Expo Go, sign-in may also return to ${redirect}, and to no other exp:// address.`,
    ].join('\n'),
  };
}
