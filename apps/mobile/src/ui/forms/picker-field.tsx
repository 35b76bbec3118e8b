import { foldText } from '@naira/rules';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { Icon } from '../icon';
import { ListRow } from '../rows';
import { Sheet } from '../sheet';
import { EmptyState } from '../states';
import type { Option } from './choices';
import { Field, FieldBox, FieldButton, type Labelled } from './field';
import { TextField } from './text-field';

const MOST_WITHOUT_SEARCH = 8;

interface PickerFieldProps<Value> extends Labelled {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | '' | undefined;
  onChange: (value: NoInfer<Value>) => void;
  error?: string;
  placeholder?: string;
  /** In place of the plain search by label. */
  search?: (text: string) => readonly Option<Value>[];
}

/** Opens a sheet of options, with a search box when there are many. */
export function PickerField<Value extends string | number>(props: PickerFieldProps<Value>): ReactNode {
  const { label, hint, error, options, value, onChange, placeholder = 'Choose' } = props;
  const [isOpen, setOpen] = useState(false);
  const hasSearch = options.length > MOST_WITHOUT_SEARCH;
  const renderOption = (option: Option<Value>): ReactElement => (
    <ListRow
      key={option.value}
      title={option.label}
      subtitle={option.detail}
      icon={option.icon}
      control={option.value === value ? <Icon icon={Check} color="action" /> : null}
      onPress={() => {
        setOpen(false);
        onChange(option.value);
      }}
    />
  );
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldBox hasError={Boolean(error)}>
        <FieldButton
          label={label}
          text={options.find((option) => option.value === value)?.label}
          placeholder={placeholder}
          icon={ChevronDown}
          onPress={() => setOpen(true)}
        />
      </FieldBox>
      <Sheet isOpen={isOpen} title={label} isTall={hasSearch} onClose={() => setOpen(false)}>
        {hasSearch ? (
          <SearchList options={options} search={props.search} renderOption={renderOption} />
        ) : (
          <View>{options.map(renderOption)}</View>
        )}
      </Sheet>
    </Field>
  );
}

interface SearchListProps<Value> extends Pick<PickerFieldProps<Value>, 'options' | 'search'> {
  renderOption: (option: Option<Value>) => ReactElement;
}

function SearchList<Value extends string | number>({
  options,
  search,
  renderOption,
}: SearchListProps<Value>): ReactNode {
  const [text, setText] = useState('');
  const wanted = foldText(text);
  const found = wanted
    ? (search?.(text) ??
      options.filter((option) => foldText(`${option.label} ${option.detail ?? ''}`).includes(wanted)))
    : options;
  return (
    <>
      <TextField
        label="Search"
        hidesLabel
        kind="search"
        placeholder="Search"
        value={text}
        onChange={setText}
      />
      <FlatList
        data={found}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            tone="neutral"
            title="No match"
            message="Check the spelling, or try fewer letters."
          />
        }
      />
    </>
  );
}
