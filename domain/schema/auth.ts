import { z } from 'zod';

import { idSchema } from './common';

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254);

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(1024),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(512) });

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  userId: idSchema,
});
export type Tokens = z.infer<typeof tokensSchema>;

/** The body of every answer that is not a success. */
export const apiErrorSchema = z.object({ error: z.string(), message: z.string() });
