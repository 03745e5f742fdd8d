import uuid from 'react-native-uuid';
import { timestamp, type Clock } from '../services/clock/clock';
import type { Companion, Saved } from '../types/records';
import type { Shelf } from './Shelf';

export class CompanionStore {
  constructor(
    readonly shelf: Shelf<Companion>,
    private readonly clock: Clock,
  ) {}

  find(id: string | undefined): Saved<Companion> | undefined {
    return this.shelf.present().find((companion) => companion.id === id);
  }

  /** Adds a Companion, or changes the given one. */
  async save(
    details: Pick<Companion, 'label' | 'birthDate'>,
    existing?: Saved<Companion>,
  ): Promise<void> {
    const now = timestamp(this.clock);
    const { id = uuid.v4(), createdAt = now, revisions } = existing ?? {};
    await this.shelf.save({ ...details, id, createdAt, updatedAt: now }, revisions);
  }
}
