import { type ReactElement, useEffect } from 'react';

import { Badge } from '@lib/components/Badge';
import { Card } from '@lib/components/Card';
import { Chevron } from '@lib/components/Chevron';
import { ListRow } from '@lib/components/ListRow';
import { Section } from '@lib/components/Section';
import { joinDetails } from '@lib/text/details';

import { showDawScreen, useDawInstances } from './dawStore';
import { getInstanceTitle, KIND_NAMES, STATE_BADGES } from './dawText';
import { InstanceTile } from './InstanceTile';

/** "Open Plughop" in the DAW opens the window with this query parameter. */
const INSTANCE_PARAMETER = 'dawInstance';

function showRequestedInstance(): void {
  const id = new URLSearchParams(location.search).get(INSTANCE_PARAMETER);
  if (id !== null) {
    history.replaceState(null, '', location.pathname);
    showDawScreen('DawInstance', id);
  }
}

export function DawInstancesSection(): ReactElement | null {
  const instances = useDawInstances();
  const isLoaded = instances !== undefined;
  useEffect(() => {
    if (isLoaded) {
      showRequestedInstance();
    }
  }, [isLoaded]);

  if (!instances?.length) {
    return null;
  }
  return (
    <Section title="In your DAW">
      <Card>
        {instances.map((instance) => (
          <ListRow
            key={instance.id}
            title={getInstanceTitle(instance)}
            detail={joinDetails(instance.trackName !== '' && KIND_NAMES[instance.kind], instance.status)}
            detailLineCount={2}
            leading={<InstanceTile instance={instance} />}
            trailing={
              <>
                <Badge {...STATE_BADGES[instance.state]} />
                <Chevron />
              </>
            }
            onPress={() => showDawScreen('DawInstance', instance.id)}
          />
        ))}
      </Card>
    </Section>
  );
}
