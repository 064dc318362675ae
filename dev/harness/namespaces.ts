import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

/** The phone and the host use the same interface names. */
export const WIFI_INTERFACE = 'wifi0';
export const CABLE_INTERFACE = 'cable0';
export const ROUTER_INTERFACE = 'bridge0';
export const WIFI_SUBNET = '10.77.1.0/24';
export const HOST_WIFI_ADDRESS = '10.77.1.3';

const ROUTER_ADDRESS = '10.77.1.1';
export const PHONE_WIFI_ADDRESS = '10.77.1.2';
const PHONE_CABLE_ADDRESS = '10.77.2.2';
const HOST_CABLE_ADDRESS = '10.77.2.3';

/** Runs `ip` commands in `namespace`, or without one in this process's. */
async function runIpCommands(commands: string[], namespace?: string): Promise<void> {
  const execution = promisify(execFile)('ip', [...(namespace ? ['-netns', namespace] : []), '-batch', '-']);
  execution.child.stdin?.end(`${commands.join('\n')}\n`);
  await execution;
}

/** A new namespace has only loopback and the kernel's unconfigured tunnels, none of which has a hardware address. */
async function checkOwnNamespace(): Promise<void> {
  const { stdout } = await promisify(execFile)('ip', ['-json', 'link', 'show']);
  const links = JSON.parse(stdout) as { address?: string }[];
  if (!links.every(({ address = '' }) => /^[0:.]+$/.test(address))) {
    throw new Error('this process needs an empty network namespace: start it as root with `unshare --net`');
  }
}

function listWifiCommands(address: string): string[] {
  return [
    `address replace ${address}/24 dev ${WIFI_INTERFACE}`,
    `link set ${WIFI_INTERFACE} up`,
    `route replace default via ${ROUTER_ADDRESS}`,
  ];
}

/**
 * Three network namespaces that reach nothing else. This process is the phone. The router bridges its Wi-Fi to the
 * host's and is their default gateway, and a cable can join the two directly.
 */
export class NamespaceNetwork {
  private readonly namePrefix = `plughop-${randomBytes(4).toString('hex')}`;
  readonly hostNamespace = `${this.namePrefix}-host`;
  readonly routerNamespace = `${this.namePrefix}-router`;
  private hasCable = false;

  static async create(): Promise<NamespaceNetwork> {
    await checkOwnNamespace();
    const network = new NamespaceNetwork();
    try {
      await network.createWifi();
    } catch (error) {
      await network.dispose();
      throw error;
    }
    return network;
  }

  async plugInCable(): Promise<void> {
    this.hasCable = true;
    await runIpCommands([
      `link add ${CABLE_INTERFACE} type veth peer name ${CABLE_INTERFACE} netns ${this.hostNamespace}`,
      `address add ${PHONE_CABLE_ADDRESS}/24 dev ${CABLE_INTERFACE}`,
      `link set ${CABLE_INTERFACE} up`,
    ]);
    await runIpCommands(
      [`address add ${HOST_CABLE_ADDRESS}/24 dev ${CABLE_INTERFACE}`, `link set ${CABLE_INTERFACE} up`],
      this.hostNamespace,
    );
  }

  /** Removes the interface at both ends, as USB does. */
  async unplugCable(): Promise<void> {
    if (this.hasCable) {
      this.hasCable = false;
      await runIpCommands([`link delete ${CABLE_INTERFACE}`]);
    }
  }

  /** Switches the host's Wi-Fi. The phone's interface does not change. */
  setHostWifi(isEnabled: boolean): Promise<void> {
    const commands = isEnabled ? listWifiCommands(HOST_WIFI_ADDRESS) : [`link set ${WIFI_INTERFACE} down`];
    return runIpCommands(commands, this.hostNamespace);
  }

  /** Without forwarding, the Wi-Fi loses every packet and neither device's interface changes. */
  setWifiForwarding(isEnabled: boolean): Promise<void> {
    const membership = isEnabled ? `master ${ROUTER_INTERFACE}` : 'nomaster';
    return runIpCommands([`link set host0 ${membership}`], this.routerNamespace);
  }

  /** Stop the processes in the namespaces first. Also removes a network that was only partly created. */
  async dispose(): Promise<void> {
    // The kernel removes a namespace's interfaces late, and the next network needs their names.
    await Promise.allSettled([this.unplugCable(), runIpCommands([`link delete ${WIFI_INTERFACE}`])]);
    const namespaces = [this.hostNamespace, this.routerNamespace];
    await Promise.allSettled(namespaces.map((namespace) => runIpCommands([`netns delete ${namespace}`])));
  }

  private async createWifi(): Promise<void> {
    const listDeviceCommands = (routerPort: string, address: string): string[] => [
      'link set lo up',
      `link add ${WIFI_INTERFACE} type veth peer name ${routerPort} netns ${this.routerNamespace}`,
      ...listWifiCommands(address),
    ];
    await runIpCommands([`netns add ${this.hostNamespace}`, `netns add ${this.routerNamespace}`]);
    await runIpCommands(listDeviceCommands('phone0', PHONE_WIFI_ADDRESS));
    await runIpCommands(listDeviceCommands('host0', HOST_WIFI_ADDRESS), this.hostNamespace);
    await runIpCommands(
      [
        `link add name ${ROUTER_INTERFACE} type bridge mcast_snooping 0`,
        `address add ${ROUTER_ADDRESS}/24 dev ${ROUTER_INTERFACE}`,
        `link set phone0 master ${ROUTER_INTERFACE} up`,
        `link set host0 master ${ROUTER_INTERFACE} up`,
        `link set ${ROUTER_INTERFACE} up`,
      ],
      this.routerNamespace,
    );
  }
}
