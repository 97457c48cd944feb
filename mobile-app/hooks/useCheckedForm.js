import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * A react-hook-form checked by a zod schema whose messages are translation keys.
 * A field's error shows after its first blur.
 */
export const useCheckedForm = (schema, defaultValues) =>
  useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
