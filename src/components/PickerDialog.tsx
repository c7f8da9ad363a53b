import {matchesSearch} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {common, states} from '../constants/strings/common';
import {colors, spacing} from '../constants/theme';
import {toListState} from '../hooks/useLists';
import {Chip, type Choice} from './Chip';
import {DataList, type DataListProps} from './DataList';
import {Dialog} from './Dialog';
import type {DialogProps} from './DialogFrame';
import {FilterStrip} from './FilterStrip';
import {Icon, type IconName} from './Icon';
import {ListRow, type RowSummary} from './ListRow';
import {SearchField} from './SearchField';

/** A longer list of choices gets a search field. */
const MAX_UNSEARCHED_CHOICES = 8;

interface SearchDialogProps<Item>
  extends Pick<DialogProps, 'title' | 'onClose' | 'actions'>, Omit<DataListProps<Item>, 'columns' | 'isFiltered'> {
  placeholder: string;
  text: string;
  onChangeText(text: string): void;
}

/** A searchable list in a dialog. Enter picks the first row. */
export function SearchDialog<Item>({
  title,
  onClose,
  actions,
  placeholder,
  text,
  onChangeText,
  ...listProps
}: SearchDialogProps<Item>): ReactElement {
  const [firstItem] = listProps.list.items;
  const pickFirstItem = (): void => firstItem && listProps.onPress?.(firstItem);
  return (
    <Dialog hasList title={title} onClose={onClose} actions={actions}>
      <FilterStrip
        search={
          <SearchField
            autoFocus
            placeholder={placeholder}
            value={text}
            onChange={onChangeText}
            onSubmit={pickFirstItem}
          />
        }
      />
      <DataList {...listProps} isFiltered={text !== ''} />
    </Dialog>
  );
}

export interface PickerChoice<Value> extends Choice<Value> {
  detail?: string;
}

export interface PickerProps<Value> {
  title: string;
  choices: readonly PickerChoice<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Lets the user enter a value that is not among the choices. */
  createValue?(text: string): Value;
}

/** Picks one of a few choices that are in memory. */
export function PickerDialog<Value>({
  title,
  choices,
  value,
  onChange,
  createValue,
  onClose,
}: PickerProps<Value> & {onClose(): void}): ReactElement {
  const [text, setText] = useState('');
  const pickChoice = (choice: PickerChoice<Value>): void => {
    onClose();
    onChange(choice.value);
  };
  const getSummary = (choice: PickerChoice<Value>): RowSummary => ({
    title: choice.label,
    details: [choice.detail],
    accessory: choice.value === value && <Icon name="check" color="primary" />,
  });

  if (choices.length <= MAX_UNSEARCHED_CHOICES && !createValue) {
    return (
      <Dialog title={title} onClose={onClose}>
        <View style={styles.rows}>
          {choices.map((choice, index) => (
            <ListRow key={index} {...getSummary(choice)} onPress={() => pickChoice(choice)} />
          ))}
        </View>
      </Dialog>
    );
  }
  const typedText = text.trim();
  const matches = choices.filter(choice => matchesSearch(text, [choice.label]));
  const isNew = typedText !== '' && !choices.some(choice => choice.label.toLowerCase() === typedText.toLowerCase());
  return (
    <SearchDialog
      title={title}
      onClose={onClose}
      placeholder={createValue ? common.searchOrType : common.search}
      text={text}
      onChangeText={setText}
      list={toListState(
        createValue && isNew
          ? [...matches, {value: createValue(typedText), label: common.useTypedText(typedText)}]
          : matches,
      )}
      getKey={(_, index) => String(index)}
      getSummary={getSummary}
      onPress={pickChoice}
      empty={{icon: 'form-textbox', title: states.typeFirstChoice}}
    />
  );
}

/** A filter chip that shows its choice and opens the picker. */
export function PickerChip<Value>({
  icon = 'chevron-down',
  isSelected,
  ...pickerProps
}: PickerProps<Value> & {icon?: IconName; isSelected?: boolean}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = pickerProps.choices.find(choice => choice.value === pickerProps.value)?.label ?? pickerProps.title;
  return (
    <>
      <Chip label={label} icon={icon} isSelected={isSelected} onPress={() => setIsOpen(true)} />
      {isOpen && <PickerDialog {...pickerProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  rows: {
    marginHorizontal: -spacing.gutter,
    marginBottom: -spacing.gutter,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});
