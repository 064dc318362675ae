import IconCheck from '@tabler/icons-react-native/IconCheck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSheetPayload, useSheetRef } from 'react-native-actions-sheet';

import type { PluginKind } from '@lib/api';
import { Artwork } from '@lib/components/Artwork';
import { Icon } from '@lib/components/Icon';
import { ListRow } from '@lib/components/ListRow';
import { SheetFrame } from '@lib/components/SheetFrame';
import type { IconComponent } from '@lib/types/icon';

import { showSheet } from './sheetStack';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  disabled?: boolean;
}

export interface SelectPayload<Value> {
  title: string;
  message?: string;
  /** Shows this plugin's artwork beside the title. */
  pluginId?: string;
  pluginKind?: PluginKind;
  /** Every option is rendered, so a long list needs a sheet of its own. */
  options: readonly SelectOption<Value>[];
  /** The current choice. Without it, the sheet is a menu of actions. */
  selectedValue?: Value;
}

/** Resolves to the chosen value, or to undefined if the user dismisses the sheet. */
export async function selectOption<Value>(payload: SelectPayload<Value>): Promise<Value | undefined> {
  const result = await showSheet('select', { payload });
  return result && payload.options[result.index].value;
}

export function SelectSheet(): ReactElement {
  const { title, message, pluginId, pluginKind, options, selectedValue } = useSheetPayload('select');
  const sheet = useSheetRef('select');
  const isMenu = selectedValue === undefined;
  return (
    <SheetFrame
      title={title}
      message={message}
      leading={pluginId !== undefined && <Artwork pluginId={pluginId} kind={pluginKind} />}
    >
      <View>
        {options.map((option, index) => {
          const color = option.isDestructive ? 'danger' : 'text';
          const isSelected = isMenu ? undefined : option.value === selectedValue;
          return (
            <ListRow
              key={index}
              role={isMenu ? 'button' : 'radio'}
              aria-checked={isSelected}
              title={option.label}
              titleColor={color}
              titleLineCount={2}
              detail={option.detail}
              detailLineCount={0}
              disabled={option.disabled}
              leading={option.icon && <Icon icon={option.icon} size={22} color={color} />}
              trailing={isSelected && <Icon icon={IconCheck} color="accent" />}
              onPress={() => sheet.current.hide({ index })}
            />
          );
        })}
      </View>
    </SheetFrame>
  );
}
