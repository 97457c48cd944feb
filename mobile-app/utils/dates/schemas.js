import { z } from 'zod';

export const daySchema = z.iso.date();
export const timeSchema = z.iso.time({ precision: -1 });
export const wallClockSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);
