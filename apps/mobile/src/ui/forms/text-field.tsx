import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useEnlarged } from '../../device/text-scale';
import { IconButton } from '../button';
import { Icon } from '../icon';
import { Text } from '../text';
import { FONTS, MOST_TEXT_SCALE, SPACE, useColors } from '../theme';
import { editAmount } from './edit-amount';
import { FIELD_LINE, Field, FieldBox, type Labelled } from './field';
import type { FieldProps } from './use-form';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  digits: { ...VERBATIM, inputMode: 'numeric' },
  id: VERBATIM,
  code: { autoCapitalize: 'characters', autoCorrect: false },
  phone: { ...VERBATIM, inputMode: 'tel', autoComplete: 'tel' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  otp: { ...VERBATIM, inputMode: 'numeric', autoComplete: 'one-time-code' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  search: { ...VERBATIM, inputMode: 'search' },
} satisfies Record<string, TextInputProps>;

// `maxLength` is left out because it cuts pasted text without a word.
type InputProps = Omit<TextInputProps, keyof FieldProps<string> | 'onChangeText' | 'maxLength' | 'style'>;

interface TextFieldProps extends FieldProps<string>, Labelled, InputProps {
  /** Chooses the keyboard and autofill. */
  kind?: keyof typeof KINDS;
  /** Keeps the label for screen readers only. */
  hidesLabel?: boolean;
  isLarge?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  kind = 'text',
  hidesLabel,
  isLarge,
  leading,
  trailing,
  onChange,
  onBlur,
  inputRef,
  ...input
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  const mostScale = isLarge ? 1.4 : MOST_TEXT_SCALE;
  // Below 16, Safari zooms in on a field that is tapped.
  const size = useEnlarged({ fontSize: isLarge ? 24 : 16 }, mostScale);
  return (
    <Field label={hidesLabel ? undefined : label} hint={hint} error={error}>
      <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
        <View
          style={[
            FIELD_LINE,
            isLarge && { gap: 2 },
            (isSecret || Boolean(trailing)) && { paddingRight: SPACE.xs },
          ]}
        >
          {kind === 'search' ? <Icon icon={Search} color="secondary" /> : leading}
          <TextInput
            ref={inputRef}
            aria-label={label}
            aria-invalid={Boolean(error)}
            placeholderTextColor={colors.secondary}
            selectionColor={colors.action}
            secureTextEntry={isSecret && !isRevealed}
            maxFontSizeMultiplier={mostScale}
            {...KINDS[kind]}
            {...input}
            onChangeText={onChange}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              onBlur?.();
            }}
            style={[
              size,
              {
                flex: 1,
                minWidth: 0,
                alignSelf: 'stretch',
                paddingVertical: SPACE.md,
                paddingHorizontal: 0,
                color: colors.text,
                fontFamily: isLarge ? FONTS.semibold : FONTS.regular,
              },
              input.multiline && { minHeight: input.numberOfLines ? 0 : 88, textAlignVertical: 'top' },
            ]}
          />
          {isSecret ? (
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={isRevealed ? 'Hide' : 'Show'}
              color="secondary"
              onPress={() => setRevealed(!isRevealed)}
            />
          ) : (
            trailing
          )}
        </View>
      </FieldBox>
    </Field>
  );
}

/** Groups thousands as they are typed, and reads pasted amounts such as `5k`. Pair it with `rule.amount`. */
export function AmountField({
  label = 'Amount',
  ...props
}: Omit<TextFieldProps, 'label' | 'kind'> & { label?: string }): ReactNode {
  return (
    <TextField
      label={label}
      isLarge
      inputMode="decimal"
      placeholder="0"
      leading={
        <Text variant="title" aria-hidden>
          ₦
        </Text>
      }
      {...props}
      onChange={(text) => props.onChange(editAmount(props.value, text))}
    />
  );
}
