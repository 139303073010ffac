import * as z from 'zod';

import { CODE_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../rules/accountLimits';
import { emailSchema, personNameSchema } from './fields';

const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code`;

const passwordTextSchema = z
  .string('Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

const currentPasswordSchema = passwordTextSchema.min(1, 'Enter your password');

const newPasswordSchema = passwordTextSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

const codeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((text) => text.replace(/\s/g, ''))
  .length(CODE_LENGTH, CODE_MESSAGE)
  .regex(/^\d*$/, CODE_MESSAGE);

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const signUpSchema = z.object({
  name: personNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const verificationSchema = z.object({ code: codeSchema });

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
});

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export type SignInInput = z.infer<typeof signInSchema>;
export type SignUpInput = z.infer<typeof signUpSchema>;
export type PasswordReset = z.infer<typeof passwordResetSchema>;
