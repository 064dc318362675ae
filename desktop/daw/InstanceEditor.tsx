import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconKeyboard from '@tabler/icons-react-native/IconKeyboard';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@lib/components/Button';
import { ControlChip } from '@lib/components/controls/ControlChip';
import { PaneMessage } from '@lib/components/player/PaneMessage';
import { ParameterList } from '@lib/components/player/parameters/ParameterList';
import { PresetStepper } from '@lib/components/player/PresetStepper';
import { StreamedWindow } from '@lib/components/player/window/StreamedWindow';
import { WindowTextInput } from '@lib/components/player/window/WindowTextInput';
import { SearchField } from '@lib/components/SearchField';
import { SegmentedControl } from '@lib/components/SegmentedControl';
import { Spinner } from '@lib/components/Spinner';
import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';
import { EditedSessionContext, useEditedInstance } from '@lib/hooks/player/useEditedSession';
import { usePageLayout } from '@lib/hooks/usePageLayout';
import { useTheme } from '@lib/hooks/useTheme';
import { formatCount } from '@lib/text/count';
import { MIN_TOUCH_SIZE, RADII } from '@lib/theme/theme';

import { getDawClient } from './dawStore';
import type { EditorSession } from './editorSession';
import { SlotButton } from './SlotButton';

type Connection = 'connecting' | 'closed' | EditorSession;

/** The presets, parameters and window of an instance whose plugin is open. */
export function InstanceEditor({ id }: { id: string }): ReactElement {
  const [attemptCount, setAttemptCount] = useState(0);
  return <EditorConnection key={attemptCount} id={id} onRetry={() => setAttemptCount(attemptCount + 1)} />;
}

function EditorConnection({ id, onRetry }: { id: string; onRetry: () => void }): ReactElement {
  const [connection, setConnection] = useState<Connection>('connecting');
  useEffect(() => {
    const opening = getDawClient()
      .openEditor(id)
      .catch(() => undefined);
    void opening.then((session) => {
      session?.on('status', ({ state }) => setConnection(state === 'closed' ? 'closed' : session));
      setConnection(session ?? 'closed');
    });
    return () => void opening.then((session) => session?.close());
  }, [id]);

  if (connection === 'connecting') {
    return <PaneMessage illustration={<Spinner size="large" />} title="Getting its settings…" />;
  }
  if (connection === 'closed') {
    return (
      <PaneMessage
        icon={IconAlertTriangle}
        tone="warning"
        title="Editing was interrupted"
        message="Your sound is safe in the project."
      >
        <Button label="Try again" variant="secondary" onPress={onRetry} />
      </PaneMessage>
    );
  }
  return (
    <EditedSessionContext value={connection}>
      <EditorPanes />
    </EditedSessionContext>
  );
}

function EditorPanes(): ReactNode {
  const { colors } = useTheme();
  const instance = useEditedInstance(MAIN_INSTANCE_ID);
  const { columnCount } = usePageLayout();
  const [pane, setPane] = useState<'parameters' | 'window'>('parameters');
  const [query, setQuery] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  if (!instance) {
    return null;
  }
  const paneOptions = [
    { value: 'parameters', label: 'Parameters' },
    { value: 'window', label: 'Plugin window', disabled: !instance.hasWindow },
  ] as const;

  return (
    <>
      <View style={styles.toolbar}>
        <SegmentedControl
          label="Editor panes"
          options={paneOptions}
          value={pane}
          style={styles.tool}
          onChange={setPane}
        />
        <PresetStepper style={styles.tool} />
        {pane === 'parameters' ? (
          <SearchField
            aria-label="Search parameters"
            placeholder={
              columnCount === 2 ? 'Search' : `Search ${formatCount(instance.parameters.length, 'parameter')}`
            }
            value={query}
            style={styles.tool}
            onChangeText={setQuery}
          />
        ) : (
          <View style={[styles.tool, styles.windowTools]}>
            <ControlChip
              label="Type text"
              icon={IconKeyboard}
              height={MIN_TOUCH_SIZE}
              isOn={isTyping}
              onPress={() => setIsTyping(!isTyping)}
            />
          </View>
        )}
      </View>
      {pane === 'window' && isTyping && <WindowTextInput />}
      {pane === 'window' ? (
        <View style={[styles.pane, styles.window, { backgroundColor: colors.card }]}>
          <StreamedWindow instance={instance} isScrollMode={false} onShowParameters={() => setPane('parameters')} />
        </View>
      ) : (
        <View style={styles.pane}>
          <ParameterList
            instanceId={instance.instanceId}
            parameters={instance.parameters}
            query={query}
            columnCount={Math.min(columnCount, 2)}
            Action={SlotButton}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  tool: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  windowTools: { alignItems: 'flex-end' },
  // In a low window the page scrolls, and the pane keeps this height.
  pane: { flexGrow: 1, flexBasis: 280 },
  window: { borderRadius: RADII.card, overflow: 'hidden' },
});
