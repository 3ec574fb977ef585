import type { Page } from '../../../src/api/definitions';
import { FakeProblem } from './FakeApi';

/** The stored records of one kind. */
export class Table<Row extends { id: string }> {
  private readonly rows = new Map<string, Row>();

  insert(row: Row): Row {
    this.rows.set(row.id, row);
    return row;
  }

  get(id: string): Row {
    const row = this.rows.get(id);
    if (!row) {
      throw new FakeProblem(404, 'not_found');
    }
    return row;
  }

  update(id: string, changes: Partial<Row>): Row {
    return this.insert({ ...this.get(id), ...changes });
  }

  remove(id: string): void {
    this.rows.delete(id);
  }

  list(): Row[] {
    return [...this.rows.values()];
  }

  getPage(isMatch: (row: Row) => boolean = () => true): Page<Row> {
    return { items: this.list().filter(isMatch), nextCursor: null };
  }
}
