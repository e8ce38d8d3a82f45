import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { Row } from './Flex';

interface ChoiceProps<Option> extends FieldProps {
  options: readonly Option[];
  formatOption?: (option: Option) => string;
}

interface ChipGroupProps<Option> extends ChoiceProps<Option> {
  role: 'radio' | 'checkbox';
  isSelected: (option: Option) => boolean;
  onToggle: (option: Option) => void;
}

function ChipGroup<Option>({
  options,
  formatOption = String,
  role,
  isSelected,
  onToggle,
  ...fieldProps
}: ChipGroupProps<Option>) {
  return (
    <Field {...fieldProps}>
      <Row wraps role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={fieldProps.label}>
        {options.map((option) => (
          <Chip
            key={String(option)}
            role={role}
            label={formatOption(option)}
            isSelected={isSelected(option)}
            onPress={() => onToggle(option)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface SingleChoiceProps<Option> extends ChoiceProps<Option> {
  value: Option | null;
  /** Receives null when the selected option is pressed again. */
  onChange: (value: Option | null) => void;
}

export function SingleChoiceField<Option>({
  value,
  onChange,
  ...props
}: SingleChoiceProps<Option>) {
  return (
    <ChipGroup
      {...props}
      role="radio"
      isSelected={(option) => option === value}
      onToggle={(option) => onChange(option === value ? null : option)}
    />
  );
}

interface MultiChoiceProps<Option> extends ChoiceProps<Option> {
  value: Option[];
  onChange: (value: Option[]) => void;
}

export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function MultiChoiceField<Option>({ value, onChange, ...props }: MultiChoiceProps<Option>) {
  return (
    <ChipGroup
      {...props}
      role="checkbox"
      isSelected={(option) => value.includes(option)}
      onToggle={(option) => onChange(toggleItem(value, option))}
    />
  );
}
