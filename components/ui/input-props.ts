import type { TextInputProps } from 'react-native';

// The keyboard settings of each kind of text. A field that autofill may fill overrides `autoComplete`.

export const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'off',
} satisfies TextInputProps;

export const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} satisfies TextInputProps;

/** For a VAT ID, an IBAN or a postcode. */
export const UPPER_CASE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
} satisfies TextInputProps;

export const INTEGER_INPUT_PROPS = {
  keyboardType: 'number-pad',
  autoComplete: 'off',
} satisfies TextInputProps;

export const DECIMAL_INPUT_PROPS = {
  keyboardType: 'decimal-pad',
  autoComplete: 'off',
} satisfies TextInputProps;
