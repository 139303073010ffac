import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@atiya/core/rules/accountLimits';
import type { ComponentProps, ReactElement } from 'react';

import { TextField } from '@/components/form/TextField';

type Props = Partial<ComponentProps<typeof TextField>>;

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export function NameField(props: Props): ReactElement {
  return (
    <TextField
      name="name"
      label="Name"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField(props: Props): ReactElement {
  return (
    <TextField
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      {...VERBATIM_INPUT_PROPS}
      {...props}
    />
  );
}

export function PasswordField(props: Props): ReactElement {
  return (
    <TextField
      name="password"
      label="Password"
      secureTextEntry
      autoComplete="current-password"
      {...VERBATIM_INPUT_PROPS}
      {...props}
    />
  );
}

export function NewPasswordField(props: Props): ReactElement {
  return (
    <PasswordField
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few words work well.`}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`}
      {...props}
    />
  );
}
