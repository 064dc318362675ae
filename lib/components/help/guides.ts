import IconBrandAndroid from '@tabler/icons-react-native/IconBrandAndroid';
import IconBrandApple from '@tabler/icons-react-native/IconBrandApple';
import IconClockBolt from '@tabler/icons-react-native/IconClockBolt';
import IconHandFinger from '@tabler/icons-react-native/IconHandFinger';
import IconNetwork from '@tabler/icons-react-native/IconNetwork';
import IconWifi from '@tabler/icons-react-native/IconWifi';

import type { IconComponent } from '@lib/types/icon';

export interface Guide {
  title: string;
  summary: string;
  icon: IconComponent;
  steps: string[];
  note?: string;
}

export const WIFI_GUIDE: Guide = {
  title: 'Not found on Wi-Fi',
  summary: 'Six things to check',
  icon: IconWifi,
  steps: [
    'Open Plughop on both devices, and keep their screens on.',
    'Join the same Wi-Fi on both. Guest, hotel and venue networks often keep devices apart. A phone’s hotspot doesn’t.',
    'Switch off any VPN on both devices.',
    'On Android, if the Wi-Fi has no internet, choose to stay connected when asked, or switch off mobile data.',
    'On an iPhone or iPad, allow Plughop in Settings › Privacy & Security › Local Network.',
    'On a computer with a firewall, allow TCP port 24816 and UDP port 5353.',
  ],
};

export const ANDROID_CABLE_GUIDE: Guide = {
  title: 'Cable with Android',
  summary: 'Uses USB tethering',
  icon: IconBrandAndroid,
  steps: [
    'Plug the phone into the computer with a USB-C cable that carries data, not only power.',
    'Open Settings › Network & internet › Hotspot & tethering. The names vary a little between makers.',
    'Switch on USB tethering.',
    'Come back to Plughop. The computer shows “Cable” after a few seconds.',
  ],
  note: 'Android switches tethering off when you unplug. While it’s on, the computer can use your mobile data.',
};

export const IPHONE_CABLE_GUIDE: Guide = {
  title: 'Cable with iPhone or iPad',
  summary: 'Uses Personal Hotspot',
  icon: IconBrandApple,
  steps: [
    'Open Settings › Personal Hotspot and switch on Allow Others to Join.',
    'Plug it into the computer, unlock it and tap Trust. A Linux computer needs the usbmuxd package.',
    'Come back to Plughop. The computer shows “Cable” after a few seconds.',
  ],
  note: 'An iPad without mobile data has no Personal Hotspot, so it plays over Wi-Fi.',
};

export const ADDRESS_GUIDE: Guide = {
  title: 'Add a device by address',
  summary: 'When the network hides it',
  icon: IconNetwork,
  steps: [
    'Find the other device’s address, such as 192.168.1.20. It shows in Plughop’s Settings there. A computer also prints it when Plughop starts.',
    'Type it in here. Plughop remembers it for next time.',
  ],
};

export const LATENCY_GUIDE: Guide = {
  title: 'Late or crackling sound',
  summary: 'Get the tightest response',
  icon: IconClockBolt,
  steps: [
    'Use a cable for fast parts. Wi-Fi suits pads and sound tweaking.',
    'Listen on wired headphones or the speaker. Bluetooth headphones add a long delay of their own.',
    'On Wi-Fi, choose the 5 GHz network and move closer to the router.',
    'If it still crackles, pick a larger audio buffer size in Settings.',
  ],
};

export const PLAYING_GUIDE: Guide = {
  title: 'Shape a sound',
  summary: 'Knobs, snapshots and morph',
  icon: IconHandFinger,
  steps: [
    'Switch on Hold and play a chord. Keys are louder toward their front edge.',
    'Drag a knob up or down. Move sideways for fine control, or double-tap to reset it.',
    'Tap a knob’s name to choose its range, make it move by itself, or link a MIDI controller.',
    'Hold a numbered slot to save the sound as a snapshot. Tap it to bring the sound back.',
    'Save a second snapshot, then slide Morph to blend the two.',
  ],
};
