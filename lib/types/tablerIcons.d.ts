// The package's index pulls 6,000 icons into the bundle, so icons are imported by their subpath export. Its export map
// points those subpaths at type declarations that it does not ship.
declare module '@tabler/icons-react-native/*' {
  import type { IconComponent } from '@lib/types/icon';

  const icon: IconComponent;
  export default icon;
}
