import type { NetworkInterfaceInfo } from 'node:os';

// Container bridges, virtual machines and VPN tunnels have addresses that a phone cannot reach.
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|tun|utun|tap|wg|tailscale)/i;
const LINK_LOCAL_PREFIX = '169.254.';

/** Returns this machine's IPv4 address on the local network, or undefined when it has none. */
export function findLanAddress(
  interfaces: Record<string, NetworkInterfaceInfo[] | undefined>,
): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .find(({ address }) => !address.startsWith(LINK_LOCAL_PREFIX))?.address;
}
