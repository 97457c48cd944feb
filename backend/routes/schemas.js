import express from 'express';
import { z } from 'zod';

export const smallBody = express.json({ limit: '4kb' });

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const code = z.string().regex(/^\d{8}$/);
export const ciphertext = z.string().regex(/^[A-Za-z0-9+/=]*$/, 'must be base64');
export const stampText = z
  .string()
  .regex(/^\d{1,16}$/)
  .transform(Number)
  .default(0);
