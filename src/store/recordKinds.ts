import * as z from 'zod/mini';
import { joinProfiles, joinReadings, type Lineage, type Rivals } from '../helpers/merge';
import {
  askMessageSchema,
  companionSchema,
  profileSchema,
  readingSchema,
  type AskMessage,
  type Companion,
  type Profile,
  type Reading,
} from '../types/records';

/** A kind of record that syncs. */
export interface RecordKind<T> {
  readonly folder: string;
  readonly lineageSchema: z.ZodMiniType<Lineage<T>>;
  /** Its name in the folder. Names sort in the order in which records are listed. */
  nameOf(record: T): string;
  changedAt(record: T): string;
  /** The one record to show where devices disagree. */
  join(rivals: Rivals<T>): T;
}

const lineageOf = <T>(record: z.ZodMiniType<T>): z.ZodMiniType<Lineage<T>> =>
  z.object({
    versions: z.array(z.object({ revision: z.string(), record })),
    retired: z.array(z.string()),
  });

const byUpdate = ({ updatedAt }: { updatedAt: string }): string => updatedAt;
const byCreation = ({ createdAt, id }: { createdAt: string; id: string }): string =>
  `${createdAt}_${id}`;
const newest = <T>([first]: Rivals<T>): T => first;

export const OWN_PROFILE = 'me';

export const PROFILE_KIND: RecordKind<Profile> = {
  folder: 'profile/',
  lineageSchema: lineageOf(profileSchema),
  nameOf: () => OWN_PROFILE,
  changedAt: byUpdate,
  join: joinProfiles,
};

/** Named by date, so there is one a day and the streak needs only the names. */
export const READING_KIND: RecordKind<Reading> = {
  folder: 'reading/',
  lineageSchema: lineageOf(readingSchema),
  nameOf: ({ date }) => date,
  changedAt: byUpdate,
  join: joinReadings,
};

export const COMPANION_KIND: RecordKind<Companion> = {
  folder: 'companion/',
  lineageSchema: lineageOf(companionSchema),
  nameOf: byCreation,
  changedAt: byUpdate,
  join: newest,
};

export const MESSAGE_KIND: RecordKind<AskMessage> = {
  folder: 'message/',
  lineageSchema: lineageOf(askMessageSchema),
  nameOf: byCreation,
  changedAt: ({ createdAt }) => createdAt,
  join: newest,
};
