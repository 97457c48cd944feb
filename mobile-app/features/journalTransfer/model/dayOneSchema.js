// Exports differ by platform and age. Any field can be missing, and an odd value counts as absent.
import { z } from 'zod';

const maybe = (schema) => schema.optional().catch(undefined);
const words = maybe(z.string().trim().min(1));
const number = maybe(z.union([z.number(), z.string().trim().min(1).pipe(z.coerce.number())]));
const listOf = (schema) =>
  z
    .array(maybe(schema))
    .catch([])
    .transform((items) => items.filter(Boolean));

const spot = { latitude: number, longitude: number };
const location = maybe(
  z.object({
    ...spot,
    region: maybe(z.object({ center: z.object(spot) })),
    userLabel: words,
    placeName: words,
    localityName: words,
    administrativeArea: words,
    country: words,
    timeZoneName: words,
  }),
);

const attachments = listOf(
  z.object({
    identifier: words,
    md5: words,
    filename: words,
    orderInEntry: number,
    date: words,
    location,
    title: words,
    caption: words,
    transcription: words,
    duration: number,
  }),
);

export const dayOneEntrySchema = z.object({
  creationDate: words,
  modifiedDate: words,
  uuid: words,
  timeZone: words,
  text: words,
  richText: z.unknown().optional(),
  starred: z.union([z.boolean(), z.literal(1).transform(Boolean), z.stringbool()]).catch(false),
  tags: listOf(z.union([z.string(), z.number().transform(String)])),
  location,
  weather: maybe(z.object({ temperatureCelsius: number, weatherCode: words, conditionsDescription: words })),
  userActivity: maybe(z.object({ stepCount: z.int().positive() })),
  photos: attachments,
  audios: attachments,
  videos: attachments,
  pdfAttachments: attachments,
});

const flag = maybe(z.boolean());
const line = z.object({
  header: number,
  indentLevel: number,
  listStyle: words,
  checked: flag,
  quote: flag,
  codeBlock: flag,
});
const attributes = z.object({
  bold: flag,
  italic: flag,
  strikethrough: flag,
  inlineCode: flag,
  linkURL: words,
  highlightedColor: words,
  line: maybe(line),
});

export const richTextSchema = z.object({
  contents: listOf(
    z.object({
      text: z.string().catch(''),
      attributes: attributes.catch({}),
      embeddedObjects: listOf(z.object({ type: words, contents: words })),
    }),
  ),
});
