import { z } from "zod";

import { translateError } from "./forms";

const MIN_PASSWORD_LENGTH = 10;

export const currentPasswordSchema = z.string().min(1, translateError("auth.passwordRequired"));

/** The maximum is in bytes, and the server reports it. */
export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, translateError("auth.passwordTooShort"));
