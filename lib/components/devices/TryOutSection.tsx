import type { ReactElement } from 'react';

import { startTryOut } from '@lib/flows/playing';
import { SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';

import { Artwork } from '../Artwork';
import { Chevron } from '../Chevron';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

export function TryOutSection(): ReactElement {
  return (
    <Section title="On your own">
      <ListRow
        title="Try it alone"
        detail="Play the built-in synth"
        leading={<Artwork pluginId={SYNTH_PLUGIN_ID} />}
        trailing={<Chevron />}
        onPress={startTryOut}
      />
    </Section>
  );
}
